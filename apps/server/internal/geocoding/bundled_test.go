package geocoding

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func loadBundledGazetteer(t testing.TB) *gazetteer {
	bundled, err := buildGazetteer(nil)
	require.NoError(t, err)
	return bundled
}

func loadBundledRows(t testing.TB, table string) []bundledRow {
	rows, err := readBundledTable(table)
	require.NoError(t, err)
	return rows
}

func TestEveryBundledTownIsInADepartment(t *testing.T) {
	for _, row := range loadBundledRows(t, "towns") {
		assert.Contains(t, departmentNames, row.parent)
	}
}

func TestEveryBundledPointIsNearItsTown(t *testing.T) {
	towns := loadBundledRows(t, "towns")
	for _, table := range []string{"neighborhoods", "landmarks", "streets"} {
		for _, row := range loadBundledRows(t, table) {
			index := slices.IndexFunc(towns, func(town bundledRow) bool { return town.names[0] == row.parent })
			require.NotEqual(t, -1, index, "town of %s", row.names[0])
			for _, member := range slices.Concat(row.columns...) {
				assert.Less(t, member.measureDistance(towns[index].columns[0][0].point), 25_000.0, row.names[0])
			}
		}
	}
}

func TestEveryBundledFeatureIsFoundByItsLabel(t *testing.T) {
	bundled := loadBundledGazetteer(t)
	for _, table := range []string{"towns", "neighborhoods", "landmarks", "streets"} {
		for _, row := range loadBundledRows(t, table) {
			var labels []string
			for _, result := range bundled.geocode(query{text: row.names[0] + ", " + row.parent}) {
				labels = append(labels, result.Label)
			}
			assert.Contains(t, labels, row.names[0], "in %s", row.parent)
		}
	}
}
