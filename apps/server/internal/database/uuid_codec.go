package database

import (
	"encoding"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"
)

// uuidCodec copies a uuid.UUID as 16 bytes. pgx would otherwise format and parse each one as text,
// through its sql.Scanner and driver.Valuer methods.
type uuidCodec struct {
	pgtype.UUIDCodec
}

func (c uuidCodec) PlanScan(typeMap *pgtype.Map, oid uint32, format int16, target any) pgtype.ScanPlan {
	if _, ok := target.(*uuid.UUID); ok && format == pgtype.BinaryFormatCode {
		return binaryUUIDPlan{}
	}
	return c.UUIDCodec.PlanScan(typeMap, oid, format, target)
}

func (c uuidCodec) PlanEncode(typeMap *pgtype.Map, oid uint32, format int16, value any) pgtype.EncodePlan {
	switch value.(type) {
	case uuid.UUID, *uuid.UUID:
		if format == pgtype.BinaryFormatCode {
			return binaryUUIDPlan{}
		}
	}
	return c.UUIDCodec.PlanEncode(typeMap, oid, format, value)
}

type binaryUUIDPlan struct{}

func (binaryUUIDPlan) Scan(source []byte, target any) error {
	if source == nil {
		return nil // Like uuid.UUID.Scan, which ignores NULL.
	}
	return target.(*uuid.UUID).UnmarshalBinary(source)
}

func (binaryUUIDPlan) Encode(value any, buffer []byte) ([]byte, error) {
	idBytes, err := value.(encoding.BinaryMarshaler).MarshalBinary()
	return append(buffer, idBytes...), err
}
