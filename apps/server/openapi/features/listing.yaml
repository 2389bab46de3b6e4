paths:
  /listings:
    get:
      operationId: listListings
      summary: List active listings.
      description: Without `sort`, the newest come first, or the best matches if `q` is given.
      tags: [listing]
      x-access: public
      parameters:
        - $ref: '#/components/parameters/ListingDealTypeFilter'
        - $ref: '#/components/parameters/ListingKindFilter'
        - $ref: '#/components/parameters/ListingCurrencyFilter'
        - $ref: '#/components/parameters/ListingMinPriceFilter'
        - $ref: '#/components/parameters/ListingMaxPriceFilter'
        - $ref: '#/components/parameters/ListingBedroomsFilter'
        - $ref: '#/components/parameters/ListingMinBedroomsFilter'
        - $ref: '#/components/parameters/ListingFurnishedFilter'
        - $ref: '#/components/parameters/ListingPetsAllowedFilter'
        - $ref: '#/components/parameters/ListingNeighborhoodFilter'
        - $ref: '#/components/parameters/ListingLeaseTermFilter'
        - $ref: '#/components/parameters/ListingNoLocalGuarantorFilter'
        - $ref: '#/components/parameters/CityFilter'
        - $ref: '#/components/parameters/Bounds'
        - $ref: '#/components/parameters/Lat'
        - $ref: '#/components/parameters/Lng'
        - $ref: '#/components/parameters/RadiusKm'
        - $ref: '#/components/parameters/SearchText'
        - { name: sort, in: query, schema: { $ref: '#/components/schemas/ListingSort' } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of listings, without their descriptions and contact details.
          content: { application/json: { schema: { $ref: '#/components/schemas/ListingPage' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createListing
      summary: Publish a listing, or save it as a draft.
      tags: [listing]
      x-access: member
      x-rate-limit: post
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ListingInput' } } }
      responses:
        '201':
          description: The listing.
          content: { application/json: { schema: { $ref: '#/components/schemas/Listing' } } }
        default: { $ref: '#/components/responses/Error' }
  /listings/count:
    get:
      operationId: countListings
      summary: Count the active listings that match, up to 1,000.
      tags: [listing]
      x-access: public
      parameters: &filterParameters
        - $ref: '#/components/parameters/ListingDealTypeFilter'
        - $ref: '#/components/parameters/ListingKindFilter'
        - $ref: '#/components/parameters/ListingCurrencyFilter'
        - $ref: '#/components/parameters/ListingMinPriceFilter'
        - $ref: '#/components/parameters/ListingMaxPriceFilter'
        - $ref: '#/components/parameters/ListingBedroomsFilter'
        - $ref: '#/components/parameters/ListingMinBedroomsFilter'
        - $ref: '#/components/parameters/ListingFurnishedFilter'
        - $ref: '#/components/parameters/ListingPetsAllowedFilter'
        - $ref: '#/components/parameters/ListingNeighborhoodFilter'
        - $ref: '#/components/parameters/ListingLeaseTermFilter'
        - $ref: '#/components/parameters/ListingNoLocalGuarantorFilter'
        - $ref: '#/components/parameters/CityFilter'
        - $ref: '#/components/parameters/Bounds'
        - $ref: '#/components/parameters/Lat'
        - $ref: '#/components/parameters/Lng'
        - $ref: '#/components/parameters/RadiusKm'
        - $ref: '#/components/parameters/SearchText'
      responses:
        '200':
          description: The counts.
          content: { application/json: { schema: { $ref: '#/components/schemas/ListingCount' } } }
        default: { $ref: '#/components/responses/Error' }
  /listings/map:
    get:
      operationId: getListingMarkers
      summary: Read the active listings that match as pins and clusters.
      tags: [listing]
      x-access: public
      parameters: *filterParameters
      responses:
        '200':
          description: The markers.
          content: { application/json: { schema: { $ref: '#/components/schemas/MapMarkers' } } }
        default: { $ref: '#/components/responses/Error' }
  /listings/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getListing
      summary: Read a listing with its description and contact details.
      tags: [listing]
      x-access: public
      responses:
        '200':
          description: The listing.
          content: { application/json: { schema: { $ref: '#/components/schemas/Listing' } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateListing
      summary: Edit, publish or relist a listing, or mark it rented or sold.
      tags: [listing]
      x-access: member
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ListingInput' } } }
      responses:
        '200':
          description: The updated listing.
          content: { application/json: { schema: { $ref: '#/components/schemas/Listing' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteListing
      summary: Delete a listing.
      tags: [listing]
      x-access: account
      responses:
        '204': { description: Deleted. }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    DealType: { type: string, enum: [rent, sale] }
    ListingKind: { type: string, enum: [apartment, house, room, land, commercial] }
    LeaseTerm: { type: string, enum: [annual, winter, seasonal] }
    PricePeriod: { type: string, enum: [month, fortnight, week, night] }
    Guarantee: { type: string, enum: [none, deposit, insurance, anda, cgn, property] }
    ListingStatus: { type: string, enum: [draft, active, rented_sold, hidden] }
    ListingStatusInput: { type: string, enum: [draft, active, rented_sold] }
    ListingSort:
      description: The price sorts require currency. The distance sort requires lat and lng.
      type: string
      enum: [newest, price, price_desc, distance]
    ListingFilters:
      description: The conditions on a listing's own fields. Each is also a query parameter.
      type: object
      additionalProperties: false
      properties:
        dealType: &dealType { $ref: '#/components/schemas/DealType' }
        kind: &kind { $ref: '#/components/schemas/ListingKind' }
        currency: &currency { $ref: '#/components/schemas/Currency' }
        minPrice: &priceBound
          { type: number, format: double, minimum: 0, maximum: 9999999999, description: Inclusive. Requires currency. }
        maxPrice: *priceBound
        bedrooms: &bedroomCount { type: integer, minimum: 0, maximum: 10 }
        minBedrooms: *bedroomCount
        furnished: { type: boolean }
        petsAllowed: { type: boolean }
        neighborhood: &neighborhood { type: string, maxLength: 80 }
        leaseTerm: &leaseTerm { $ref: '#/components/schemas/LeaseTerm' }
        noLocalGuarantor: &noLocalGuarantor
          { type: boolean, description: Whether acceptedGuarantees includes none or deposit. }
        city: { $ref: '#/components/schemas/City' }
        bounds: { type: string, maxLength: 120 }
    ListingInput:
      description: >-
        A new listing is active unless status says otherwise. Unless it is a draft, a listing needs dealType,
        kind, price, currency, city, address, lat, lng, a photo, and contactPhone or contactEmail.
        In an edit, an absent field keeps its value and null clears it.
      type: object
      additionalProperties: false
      properties:
        status: { $ref: '#/components/schemas/ListingStatusInput' }
        dealType: *dealType
        kind: *kind
        price: { nullable: true, allOf: [$ref: '#/components/schemas/Price'] }
        currency: *currency
        pricePeriod: { $ref: '#/components/schemas/PricePeriod' }
        commonExpenses: { type: number, format: double, nullable: true, minimum: 0, maximum: 9999999999 }
        commonExpensesCurrency: *currency
        leaseTerm: { nullable: true, allOf: [*leaseTerm] }
        acceptedGuarantees:
          { type: array, maxItems: 6, uniqueItems: true, items: { $ref: '#/components/schemas/Guarantee' } }
        bedrooms: { type: integer, nullable: true, minimum: 0, maximum: 10 }
        bathrooms: { type: integer, nullable: true, minimum: 0, maximum: 20 }
        areaM2: { type: number, format: double, nullable: true, minimum: 1, maximum: 100000000 }
        furnished: { type: boolean }
        petsAllowed: { type: boolean }
        city: { $ref: '#/components/schemas/City' }
        neighborhood: *neighborhood
        address: { type: string, maxLength: 200 }
        lat: { nullable: true, allOf: [$ref: '#/components/schemas/Latitude'] }
        lng: { nullable: true, allOf: [$ref: '#/components/schemas/Longitude'] }
        photoKeys: { type: array, maxItems: 12, uniqueItems: true, items: { $ref: '#/components/schemas/PhotoKey' } }
        description: { type: string, maxLength: 3000 }
        contactPhone: { $ref: '#/components/schemas/Phone' }
        contactEmail: { $ref: '#/components/schemas/ContactEmail' }
    Listing:
      description: A field that the owner has not given is absent.
      type: object
      required:
        - id
        - author
        - status
        - commonExpensesCurrency
        - acceptedGuarantees
        - furnished
        - petsAllowed
        - neighborhood
        - address
        - photoKeys
        - createdAt
        - updatedAt
      properties:
        id: { type: string, format: uuid }
        author: { $ref: '#/components/schemas/Author' }
        status: { $ref: '#/components/schemas/ListingStatus' }
        hiddenReason: { $ref: '#/components/schemas/HiddenReason' }
        dealType: *dealType
        kind: *kind
        price: { $ref: '#/components/schemas/Price' }
        currency: *currency
        pricePeriod: { $ref: '#/components/schemas/PricePeriod' }
        commonExpenses: { type: number, format: double, description: Monthly. Zero means none; absent means unknown. }
        commonExpensesCurrency: *currency
        leaseTerm: *leaseTerm
        acceptedGuarantees: { type: array, items: { $ref: '#/components/schemas/Guarantee' } }
        bedrooms: { type: integer }
        bathrooms: { type: integer }
        areaM2: { type: number, format: double }
        furnished: { type: boolean }
        petsAllowed: { type: boolean }
        city: { $ref: '#/components/schemas/City' }
        neighborhood: { type: string }
        address: { type: string }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        distanceKm: { type: number, format: double, description: In a list requested with lat and lng. }
        photoKeys: { type: array, items: { $ref: '#/components/schemas/PhotoKey' } }
        description: { type: string }
        contactPhone: { type: string }
        contactEmail: { type: string }
        publishedAt: { type: string, format: date-time, description: The key of the newest sort. }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
    ListingPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Listing' } }
        nextCursor: { type: string, nullable: true }
    ListingCount:
      type: object
      required: [count, isCapped, otherCurrencyCount, isOtherCurrencyCapped]
      properties:
        count: { type: integer }
        isCapped: { type: boolean, description: True if more than count listings match. }
        otherCurrencyCount:
          type: integer
          description: The listings in the other currency, at any price, that match the other filters. Zero without currency.
        isOtherCurrencyCapped: { type: boolean }
  parameters:
    ListingDealTypeFilter: { name: dealType, in: query, schema: *dealType }
    ListingKindFilter: { name: kind, in: query, schema: *kind }
    ListingCurrencyFilter: { name: currency, in: query, schema: *currency }
    ListingMinPriceFilter: { name: minPrice, in: query, schema: *priceBound }
    ListingMaxPriceFilter: { name: maxPrice, in: query, schema: *priceBound }
    ListingBedroomsFilter: { name: bedrooms, in: query, schema: *bedroomCount }
    ListingMinBedroomsFilter: { name: minBedrooms, in: query, schema: *bedroomCount }
    ListingFurnishedFilter: { name: furnished, in: query, schema: { type: boolean } }
    ListingPetsAllowedFilter: { name: petsAllowed, in: query, schema: { type: boolean } }
    ListingNeighborhoodFilter: { name: neighborhood, in: query, schema: *neighborhood }
    ListingLeaseTermFilter: { name: leaseTerm, in: query, schema: *leaseTerm }
    ListingNoLocalGuarantorFilter: { name: noLocalGuarantor, in: query, schema: *noLocalGuarantor }
