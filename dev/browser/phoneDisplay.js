import { Dimensions } from 'react-native';
import { getMaxFontScale, TEXT_VARIANTS } from 'theme/typography';

const MAX_PHONE_WIDTH = 440;

let fontScale = 1;

function limitPageWidth() {
  // The transform makes the body contain fixed-position dialogs too.
  Object.assign(document.body.style, {
    maxWidth: `${MAX_PHONE_WIDTH}px`,
    margin: '0 auto',
    transform: 'translateX(0)',
  });
  document.documentElement.style.background = 'lightslategray';
}

function bindTextSizesToFontScale() {
  for (const [variant, style] of Object.entries(TEXT_VARIANTS)) {
    const scale = `min(var(--font-scale, 1), ${getMaxFontScale(variant)})`;
    style.fontSize = `calc(${style.fontSize}px * ${scale})`;
    style.lineHeight = `calc(${style.lineHeight}px * ${scale})`;
  }
}

function reportPhoneDimensions() {
  const getDimensions = Dimensions.get;
  const addListener = Dimensions.addEventListener.bind(Dimensions);

  Dimensions.get = (name) => {
    const dimensions = getDimensions(name);
    return Object.assign(dimensions, {
      fontScale,
      width: Math.min(dimensions.width, MAX_PHONE_WIDTH),
    });
  };
  Dimensions.addEventListener = (type, listener) =>
    addListener(type, () =>
      listener({ window: Dimensions.get('window'), screen: Dimensions.get('screen') }),
    );
}

/** Limits the page to a phone's width. The global `setFontScale(scale)` is its text size setting. */
export function simulatePhoneDisplay() {
  limitPageWidth();
  bindTextSizesToFontScale();
  reportPhoneDimensions();

  globalThis.setFontScale = (scale) => {
    fontScale = scale;
    document.documentElement.style.setProperty('--font-scale', scale);
    window.visualViewport.dispatchEvent(new Event('resize'));
  };
}
