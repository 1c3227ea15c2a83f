package estimate

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestParseOutputTrimsNamesAndRoundsNumbers(t *testing.T) {
	items, err := parseOutput(`{"items":[{"name":" Tea ","grams":249.6,"kcal":0,"confidence":0}]}`)

	require.NoError(t, err)
	assert.Equal(t, []Item{{Name: "Tea", Grams: 250}}, items)
}

func TestParseOutputAcceptsPhotoWithoutFood(t *testing.T) {
	items, err := parseOutput(`{"items":[]}`)

	require.NoError(t, err)
	assert.Empty(t, items)
}

func TestParseOutputRejectsInvalidOutputWithoutQuotingIt(t *testing.T) {
	const validItem = `{"name":"Porridge","grams":250,"kcal":210,"confidence":0.8}`
	for name, output := range map[string]string{
		"missing items":      `{}`,
		"truncated":          validOutput[:40],
		"21 items":           `{"items":[` + strings.Repeat(validItem+",", 20) + validItem + `]}`,
		"blank name":         strings.Replace(validOutput, "Porridge", " ", 1),
		"long name":          strings.Replace(validOutput, "Porridge", strings.Repeat("Porridge", 11), 1),
		"zero grams":         strings.Replace(validOutput, "250", "0", 1),
		"missing kcal":       strings.Replace(validOutput, `"kcal":210,`, "", 1),
		"negative kcal":      strings.Replace(validOutput, "210", "-1", 1),
		"impossible density": strings.Replace(validOutput, "210", "4000", 1),
		"percent confidence": strings.Replace(validOutput, "0.8", "80", 1),
	} {
		_, err := parseOutput(output)

		require.Error(t, err, name)
		assert.NotContains(t, err.Error(), "Porridge", name)
	}
}
