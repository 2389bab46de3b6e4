package classified_test

import (
	"testing"

	"rambla/internal/database/databasetest"
)

func TestMain(m *testing.M) { databasetest.Main(m) }
