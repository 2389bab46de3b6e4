paths:
  /geocode:
    get:
      operationId: geocodeAddress
      summary: Find an address, corner, street, neighborhood or town in Uruguay.
      tags: [geocoding]
      x-access: public
      parameters:
        - { name: q, in: query, required: true, schema: { type: string, maxLength: 300 } }
        - name: city
          in: query
          description: The city to prefer when `q` names no town. It excludes nothing.
          schema: { $ref: '#/components/schemas/City' }
        - name: precision
          in: query
          description: Return only results of this precision.
          schema: { $ref: '#/components/schemas/GeocodePrecision' }
      responses:
        '200':
          description: At most 5 results, best first. None if the address is unknown.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/GeocodeResultList' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    GeocodePrecision:
      type: string
      enum: [address, intersection, street, neighborhood, locality]
    GeocodeResult:
      type: object
      required: [label, lat, lng, precision, neighborhood, locality, department, city, partial]
      properties:
        label: { type: string }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        precision: { $ref: '#/components/schemas/GeocodePrecision' }
        neighborhood: { type: string, description: The locality where no neighborhood is known. }
        locality: { type: string }
        department: { type: string }
        city: { $ref: '#/components/schemas/City' }
        partial:
          type: boolean
          description: The text is half-typed or ambiguous, so the user must confirm this result.
    GeocodeResultList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/GeocodeResult' } }
