import { composePlate } from 'components/plate/composePlate';
import { createPlannedMeal } from 'domain/meals/plannedMeals';
import { createFakeCamera } from '../fakes/camera';

const PHOTO_WIDTH_PX = 1024;
const TABLE_COLOR = '#D9B48F';
const SAMPLE_MEAL = { mealId: 8, slot: 'dinner', kcalTarget: 1600, avoidedFoods: [] };

/** Returns the image at `uri` as a JPEG data URI. A canvas keeps no metadata. */
async function encodeJpeg(uri) {
  const image = new Image();
  image.src = uri;
  await image.decode();

  const canvas = document.createElement('canvas');
  canvas.width = PHOTO_WIDTH_PX;
  canvas.height = Math.ceil((PHOTO_WIDTH_PX * image.height) / image.width);
  canvas.getContext('2d').drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg');
}

function drawSamplePlate() {
  const paths = composePlate(createPlannedMeal(SAMPLE_MEAL)).map(
    ({ d, fill, stroke = 'none', strokeWidth = 0, transform = '' }) =>
      `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}" transform="${transform}"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="400" height="300" viewBox="-200 -150 400 300"
    stroke-linecap="round" stroke-linejoin="round" style="background: ${TABLE_COLOR}">${paths.join('')}</svg>`;
  return encodeJpeg(`data:image/svg+xml,${encodeURIComponent(svg)}`);
}

async function chooseImageFile() {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  if (input.files.length === 0) return null;

  const uri = URL.createObjectURL(input.files[0]);
  return encodeJpeg(uri).finally(() => URL.revokeObjectURL(uri));
}

/** The camera returns a drawn plate, and the library is a file chooser. */
export function createBrowserCamera({ devState }) {
  return createFakeCamera({ devState, takePhoto: drawSamplePlate, pickPhoto: chooseImageFile });
}
