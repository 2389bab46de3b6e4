package database

import (
	"fmt"
	"reflect"

	"github.com/jackc/pgx/v5/pgtype"
)

// textCodec sets a named string type, such as an enum, directly. pgx would otherwise convert the
// target's type by reflection for each value.
type textCodec struct {
	pgtype.TextCodec
}

func (c textCodec) PlanScan(typeMap *pgtype.Map, oid uint32, format int16, target any) pgtype.ScanPlan {
	if plan := c.TextCodec.PlanScan(typeMap, oid, format, target); plan != nil {
		return plan
	}
	if targetType := reflect.TypeOf(target); targetType.Kind() == reflect.Pointer && targetType.Elem().Kind() == reflect.String {
		return namedStringPlan{}
	}
	return nil
}

type namedStringPlan struct{}

func (namedStringPlan) Scan(source []byte, target any) error {
	if source == nil {
		return fmt.Errorf("cannot scan NULL into %T", target)
	}
	reflect.ValueOf(target).Elem().SetString(string(source))
	return nil
}
