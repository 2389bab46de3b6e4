package httpserver_test

import (
	"bytes"
	"encoding/json"
	"math"
	"math/rand/v2"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime"
	"github.com/stretchr/testify/require"

	"rambla/internal/api"
)

func TestResponseEncoderMatchesTheStandardLibrary(t *testing.T) {
	random := rand.New(rand.NewPCG(7, 8))
	characters := []rune("abcdefghijklmnop ñ🧉\"\\/<>&\b\f\n\r\t\x01\x7f\u2028\u2029\ufffd")
	for range 2000 {
		text := make([]rune, random.IntN(40))
		for index := range text {
			text[index] = characters[random.IntN(1+random.IntN(len(characters)))]
		}
		page := api.ListingPage{Items: []api.Listing{{}, {
			ID: uuid.UUID{byte(random.Int())}, Address: string(text), Author: &api.Author{DisplayName: string(text)}, PhotoKeys: []string{},
			Price: new(random.NormFloat64() * math.Pow10(random.IntN(40)-15)), CreatedAt: time.UnixMicro(random.Int64N(4e15)).UTC(),
		}}}
		guide := api.Guide{Title: string(text), Steps: []api.GuideStep{{Website: new(string(text))}}}
		value := api.AccountExport{Records: map[string]any{"listings": page, "guides": []api.Guide{guide}, string(text): nil}}
		var expected, actual bytes.Buffer
		require.NoError(t, json.NewEncoder(&expected).Encode(value))

		require.NoError(t, runtime.JSONMarshalWrite(&actual, value))

		require.Equal(t, expected.String(), actual.String())
	}
}
