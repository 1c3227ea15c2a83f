package estimate

import (
	"encoding/json"
	"errors"
	"fmt"
	"math"
	"strings"

	"github.com/go-playground/validator/v10"
)

// Pure fat has 9 kcal per gram; the margin allows for rounding.
const maxKcalPerGram = 10

// outputSchema constrains decoding. Vision servers enforce only parts of a schema, so the tags of
// modelOutput enforce the bounds.
const outputSchema = `{
  "type": "object", "required": ["items"], "additionalProperties": false,
  "properties": {"items": {"type": "array", "maxItems": 20, "items": {
    "type": "object", "required": ["name", "grams", "kcal", "confidence"], "additionalProperties": false,
    "properties": {
      "name": {"type": "string", "minLength": 1, "maxLength": 80},
      "grams": {"type": "integer", "minimum": 1, "maximum": 3000},
      "kcal": {"type": "integer", "minimum": 0, "maximum": 5000},
      "confidence": {"type": "number", "minimum": 0, "maximum": 1}
    }
  }}}
}`

var validate = validator.New()

// modelOutput uses pointers where a missing number must not be read as 0.
type modelOutput struct {
	Items []struct {
		Name       string   `json:"name" validate:"max=80"`
		Grams      float64  `json:"grams" validate:"min=1,max=3000"`
		Kcal       *float64 `json:"kcal" validate:"required,min=0,max=5000"`
		Confidence *float64 `json:"confidence" validate:"required,min=0,max=1"`
	} `json:"items" validate:"required,max=20,dive"`
}

// parseOutput validates the model's text. Its errors are logged, so they quote none of it.
func parseOutput(text string) ([]Item, error) {
	var output modelOutput
	if json.Unmarshal([]byte(text), &output) != nil {
		return nil, errors.New("output is not JSON of the requested schema")
	}
	if err := validate.Struct(output); err != nil {
		return nil, err
	}

	items := make([]Item, len(output.Items))
	for index, item := range output.Items {
		name := strings.TrimSpace(item.Name)
		if name == "" {
			return nil, fmt.Errorf("items[%d].name is blank", index)
		}
		if *item.Kcal > item.Grams*maxKcalPerGram {
			return nil, fmt.Errorf("items[%d] exceeds %d kcal per gram", index, maxKcalPerGram)
		}
		items[index] = Item{
			Name:       name,
			Grams:      int(math.Round(item.Grams)),
			Kcal:       int(math.Round(*item.Kcal)),
			Confidence: *item.Confidence,
		}
	}
	return items, nil
}
