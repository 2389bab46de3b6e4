package servertest

import "rambla/internal/geo"

// InsertListings stores an active listing with no author at each point, in one statement.
func (s *Server) InsertListings(points []geo.Point) {
	s.t.Helper()
	s.Exec(`
		WITH points AS (SELECT gen_random_uuid() AS id, * FROM jsonb_to_recordset($1) AS point ("Lat" float8, "Lng" float8)),
		inserted AS (INSERT INTO posts (id, type) SELECT id, 'listing' FROM points)
		INSERT INTO listings (id, status, deal_type, kind, price, currency, city, lat, lng, photo_keys, contact_phone, published_at)
		SELECT id, 'active', 'rent', 'room', 300, 'USD', 'montevideo', "Lat", "Lng", '{key}', '+59899123456', now() FROM points`, points)
}
