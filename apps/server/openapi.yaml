# Merged from openapi/ by `npm run generate`. Edit the files there.
openapi: 3.0.3
info:
  title: Rambla API
  version: 1.0.0
  description: |
    Each operation states who may call it in `x-access`:
    `public` (anyone; a token is optional), `account` (any signed-in user, banned ones included),
    `member` (signed in, not banned, profile complete) or `moderator`.
    `x-rate-limit` names the limit that counts the call; any other write counts against `write`.

    Strings other than passwords are trimmed, NFC-normalized and given LF line ends before
    validation. Lengths count Unicode code points. Unknown request fields are refused.
servers:
  - url: /v1
security:
  - {}
  - bearerToken: []
components:
  securitySchemes:
    bearerToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
  parameters:
    Id:
      name: id
      in: path
      required: true
      schema:
        type: string
        format: uuid
    Cursor:
      name: cursor
      in: query
      schema:
        type: string
        maxLength: 500
    Limit:
      name: limit
      in: query
      schema:
        type: integer
        minimum: 1
        maximum: 100
        default: 20
    SearchText:
      name: q
      in: query
      schema:
        type: string
        maxLength: 300
    CityFilter:
      name: city
      in: query
      schema:
        $ref: '#/components/schemas/City'
    Lat:
      name: lat
      in: query
      schema:
        $ref: '#/components/schemas/Latitude'
    Lng:
      name: lng
      in: query
      schema:
        $ref: '#/components/schemas/Longitude'
    RadiusKm:
      name: radiusKm
      in: query
      description: Requires lat and lng.
      schema:
        type: number
        format: double
        minimum: 0.1
        maximum: 1000
    Bounds:
      name: bounds
      in: query
      description: 'A map area in degrees, edges included: south,west,north,east.'
      schema:
        type: string
        maxLength: 120
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      description: Repeating a request with the same key returns the record that the first one created.
      schema:
        type: string
        minLength: 1
        maxLength: 200
        pattern: '^[ -~]+$'
    EventEndsAfter:
      name: endsAfter
      in: query
      schema:
        $ref: '#/components/schemas/EventTime'
    EventStartsBefore:
      name: startsBefore
      in: query
      schema:
        $ref: '#/components/schemas/EventTime'
    EventGoingFilter:
      name: going
      in: query
      description: True keeps the events that the viewer is going to, which for a visitor is none.
      schema:
        type: boolean
    ListingDealTypeFilter:
      name: dealType
      in: query
      schema:
        $ref: '#/components/schemas/DealType'
    ListingKindFilter:
      name: kind
      in: query
      schema:
        $ref: '#/components/schemas/ListingKind'
    ListingCurrencyFilter:
      name: currency
      in: query
      schema:
        $ref: '#/components/schemas/Currency'
    ListingMinPriceFilter:
      name: minPrice
      in: query
      schema:
        type: number
        format: double
        minimum: 0
        maximum: 9999999999
        description: Inclusive. Requires currency.
    ListingMaxPriceFilter:
      name: maxPrice
      in: query
      schema:
        type: number
        format: double
        minimum: 0
        maximum: 9999999999
        description: Inclusive. Requires currency.
    ListingBedroomsFilter:
      name: bedrooms
      in: query
      schema:
        type: integer
        minimum: 0
        maximum: 10
    ListingMinBedroomsFilter:
      name: minBedrooms
      in: query
      schema:
        type: integer
        minimum: 0
        maximum: 10
    ListingFurnishedFilter:
      name: furnished
      in: query
      schema:
        type: boolean
    ListingPetsAllowedFilter:
      name: petsAllowed
      in: query
      schema:
        type: boolean
    ListingNeighborhoodFilter:
      name: neighborhood
      in: query
      schema:
        type: string
        maxLength: 80
    ListingLeaseTermFilter:
      name: leaseTerm
      in: query
      schema:
        $ref: '#/components/schemas/LeaseTerm'
    ListingNoLocalGuarantorFilter:
      name: noLocalGuarantor
      in: query
      schema:
        type: boolean
        description: Whether acceptedGuarantees includes none or deposit.
    ProviderCategoryFilter:
      name: category
      in: query
      schema:
        $ref: '#/components/schemas/ProviderCategory'
    ProviderTrustedFilter:
      name: trusted
      in: query
      description: True keeps only trusted providers.
      schema:
        type: boolean
    ProviderLanguageFilter:
      name: language
      in: query
      schema:
        $ref: '#/components/schemas/SpokenLanguage'
  responses:
    Error:
      description: An RFC 9457 problem.
      content:
        application/problem+json:
          schema:
            $ref: '#/components/schemas/Problem'
  schemas:
    Problem:
      type: object
      required: [title, status, code, detail]
      properties:
        title:
          type: string
        status:
          type: integer
        code:
          type: string
          description: Stable identifier that clients translate.
        detail:
          type: string
        fieldErrors:
          type: array
          items:
            $ref: '#/components/schemas/FieldError'
          x-go-type-skip-optional-pointer: true
    FieldError:
      type: object
      required: [field, code]
      properties:
        field:
          type: string
          description: 'Dotted path, such as steps.0.title.'
        code:
          type: string
          description: >-
            required, invalid, too_short, too_long, too_small, too_large, too_few, too_many, or a code specific to the operation.
        limit:
          type: number
          format: double
    City:
      type: string
      enum: [montevideo, punta_del_este, other]
    Language:
      type: string
      enum: [es, en]
    Currency:
      type: string
      enum: [UYU, USD]
    Topic:
      type: string
      enum: [banks, cedula, healthcare, schools, neighborhoods, everyday, other]
    Latitude:
      type: number
      format: double
      minimum: -90
      maximum: 90
    Longitude:
      type: number
      format: double
      minimum: -180
      maximum: 180
    Price:
      type: number
      format: double
      minimum: 0.01
      maximum: 9999999999
    Email:
      type: string
      maxLength: 254
      pattern: '^[^\s@<>,;"()]+@[^\s@<>,;"()]+\.[^\s@<>,;"().]+$'
    Author:
      description: Null for a former member.
      type: object
      nullable: true
      required: [id, displayName]
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
    HiddenReason:
      description: Present while the post is hidden. A report reason code or a moderator's text.
      type: string
    PostType:
      type: string
      enum: [question, answer, provider, review, listing, classified, event, news, guide]
    PostSummary:
      description: A post of any type, as shown in mixed lists.
      type: object
      required: [id, type, title, excerpt, status, author, createdAt]
      properties:
        id:
          type: string
          format: uuid
        type:
          $ref: '#/components/schemas/PostType'
        parentId:
          type: string
          format: uuid
          description: The question of an answer or the provider of a review.
        title:
          type: string
          description: >-
            The neighborhood of a listing. For an answer or a review it is the parent's title, or empty while the parent is hidden from the caller.
        excerpt:
          type: string
          description: The first 200 code points of the text.
        category:
          type: string
          description: "The post's topic, kind or category value."
        status:
          type: string
          description: A status value of the post's type.
        hiddenReason:
          $ref: '#/components/schemas/HiddenReason'
        city:
          $ref: '#/components/schemas/City'
        photoKey:
          type: string
        price:
          $ref: '#/components/schemas/Price'
        currency:
          $ref: '#/components/schemas/Currency'
        startAt:
          type: string
          format: date-time
        author:
          $ref: '#/components/schemas/Author'
        createdAt:
          type: string
          format: date-time
    PostSummaryPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/PostSummary'
        nextCursor:
          type: string
          nullable: true
    MapMarkers:
      description: Every match in an area, each counted in exactly one pin or one cluster.
      type: object
      required: [total, pins, clusters]
      properties:
        total:
          type: integer
        pins:
          type: array
          items:
            $ref: '#/components/schemas/MapPin'
        clusters:
          type: array
          items:
            $ref: '#/components/schemas/MapCluster'
    MapPin:
      type: object
      required: [id, lat, lng]
      properties:
        id:
          type: string
          format: uuid
        lat:
          $ref: '#/components/schemas/Latitude'
        lng:
          $ref: '#/components/schemas/Longitude'
        title:
          type: string
          description: The name of a provider or the title of an event.
        price:
          $ref: '#/components/schemas/Price'
        currency:
          $ref: '#/components/schemas/Currency'
    MapCluster:
      type: object
      required: [lat, lng, count, bounds]
      properties:
        lat:
          $ref: '#/components/schemas/Latitude'
        lng:
          $ref: '#/components/schemas/Longitude'
        count:
          type: integer
        bounds:
          type: string
          description: A bounds parameter value that selects this cluster's matches.
    AccountExport:
      type: object
      required: [exportedAt, user, records]
      properties:
        exportedAt:
          type: string
          format: date-time
        user:
          $ref: '#/components/schemas/User'
        records:
          type: object
          description: One entry per post type, and one per other kind of record, such as saved.
          additionalProperties: true
    AlertInput:
      type: object
      additionalProperties: false
      required: [filters]
      properties:
        filters:
          $ref: '#/components/schemas/ListingFilters'
    Alert:
      type: object
      required: [id, filters, createdAt]
      properties:
        id:
          type: string
          format: uuid
        filters:
          $ref: '#/components/schemas/ListingFilters'
        createdAt:
          type: string
          format: date-time
    AlertPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Alert'
        nextCursor:
          type: string
          nullable: true
    NewPassword:
      type: string
      minLength: 8
      maxLength: 72
      description: At most 72 bytes in UTF-8.
    ExistingPassword:
      type: string
      minLength: 1
      maxLength: 1000
    EmailCode:
      type: string
      minLength: 1
      maxLength: 40
      description: Characters other than digits are ignored.
    Role:
      type: string
      enum: [member, moderator]
    SignUpInput:
      type: object
      additionalProperties: false
      required: [email, password]
      properties:
        email:
          $ref: '#/components/schemas/Email'
        password:
          $ref: '#/components/schemas/NewPassword'
    SignInInput:
      type: object
      additionalProperties: false
      required: [email, password]
      properties:
        email:
          $ref: '#/components/schemas/Email'
        password:
          $ref: '#/components/schemas/ExistingPassword'
    GoogleSignInInput:
      type: object
      additionalProperties: false
      required: [idToken]
      properties:
        idToken:
          type: string
          minLength: 1
          maxLength: 8000
    PasswordResetInput:
      type: object
      additionalProperties: false
      required: [email]
      properties:
        email:
          $ref: '#/components/schemas/Email'
    PasswordResetConfirmationInput:
      type: object
      additionalProperties: false
      required: [email, code, password]
      properties:
        email:
          $ref: '#/components/schemas/Email'
        code:
          $ref: '#/components/schemas/EmailCode'
        password:
          $ref: '#/components/schemas/NewPassword'
    PasswordChangeInput:
      type: object
      additionalProperties: false
      required: [currentPassword, newPassword]
      properties:
        currentPassword:
          $ref: '#/components/schemas/ExistingPassword'
        newPassword:
          $ref: '#/components/schemas/NewPassword'
    EmailConfirmationInput:
      type: object
      additionalProperties: false
      required: [code]
      properties:
        code:
          $ref: '#/components/schemas/EmailCode'
    Session:
      type: object
      required: [token, user]
      properties:
        token:
          type: string
        user:
          $ref: '#/components/schemas/User'
    User:
      type: object
      required: [id, email, emailConfirmed, hasPassword, displayName, phone, homeCity, arrivalMonth, isResident, language, role, banned, isProfileComplete, createdAt]
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
        emailConfirmed:
          type: boolean
        hasPassword:
          type: boolean
          description: False if the account signs in only with Google.
        displayName:
          type: string
          nullable: true
        phone:
          type: string
          nullable: true
        homeCity:
          $ref: '#/components/schemas/City'
        arrivalMonth:
          type: string
          nullable: true
        isResident:
          type: boolean
        language:
          $ref: '#/components/schemas/Language'
        role:
          $ref: '#/components/schemas/Role'
        banned:
          type: boolean
        isProfileComplete:
          type: boolean
          description: True once displayName is set.
        createdAt:
          type: string
          format: date-time
    UserPatch:
      type: object
      additionalProperties: false
      properties:
        displayName:
          type: string
          minLength: 2
          maxLength: 40
        phone:
          $ref: '#/components/schemas/Phone'
        homeCity:
          $ref: '#/components/schemas/City'
        arrivalMonth:
          type: string
          nullable: true
          pattern: '^(19|20)\d\d-(0[1-9]|1[0-2])$'
        isResident:
          type: boolean
        language:
          $ref: '#/components/schemas/Language'
    ClassifiedCategory:
      type: string
      enum: [furniture, electronics, vehicles, home, clothing, other]
    ClassifiedCondition:
      type: string
      enum: [new, used]
    ClassifiedStatus:
      type: string
      enum: [active, sold, hidden]
    ClassifiedStatusInput:
      type: string
      enum: [active, sold]
    ClassifiedInput:
      type: object
      additionalProperties: false
      required: [title, category, condition, city]
      properties:
        title:
          type: string
          minLength: 2
          maxLength: 100
        description:
          type: string
          maxLength: 3000
        category:
          $ref: '#/components/schemas/ClassifiedCategory'
        condition:
          $ref: '#/components/schemas/ClassifiedCondition'
        price:
          description: Null for a free item. Giving an ad its first price requires currency.
          type: number
          format: double
          nullable: true
          minimum: 0.01
          maximum: 9999999999
        currency:
          $ref: '#/components/schemas/Currency'
        city:
          $ref: '#/components/schemas/City'
        photoKeys:
          type: array
          maxItems: 8
          uniqueItems: true
          items:
            $ref: '#/components/schemas/PhotoKey'
        contactPhone:
          $ref: '#/components/schemas/Phone'
        contactEmail:
          $ref: '#/components/schemas/ContactEmail'
    ClassifiedPatch:
      type: object
      additionalProperties: false
      properties:
        title:
          type: string
          minLength: 2
          maxLength: 100
        description:
          type: string
          maxLength: 3000
        category:
          $ref: '#/components/schemas/ClassifiedCategory'
        condition:
          $ref: '#/components/schemas/ClassifiedCondition'
        price:
          description: Null for a free item. Giving an ad its first price requires currency.
          type: number
          format: double
          nullable: true
          minimum: 0.01
          maximum: 9999999999
        currency:
          $ref: '#/components/schemas/Currency'
        city:
          $ref: '#/components/schemas/City'
        photoKeys:
          type: array
          maxItems: 8
          uniqueItems: true
          items:
            $ref: '#/components/schemas/PhotoKey'
        contactPhone:
          $ref: '#/components/schemas/Phone'
        contactEmail:
          $ref: '#/components/schemas/ContactEmail'
        status:
          $ref: '#/components/schemas/ClassifiedStatusInput'
    Classified:
      description: A list omits description, contactPhone and contactEmail.
      type: object
      required: [id, author, title, category, condition, price, currency, city, photoKeys, status, createdAt]
      properties:
        id:
          type: string
          format: uuid
        author:
          $ref: '#/components/schemas/Author'
        title:
          type: string
        description:
          type: string
        category:
          $ref: '#/components/schemas/ClassifiedCategory'
        condition:
          $ref: '#/components/schemas/ClassifiedCondition'
        price:
          type: number
          format: double
          nullable: true
        currency:
          $ref: '#/components/schemas/Currency'
        city:
          $ref: '#/components/schemas/City'
        photoKeys:
          type: array
          items:
            $ref: '#/components/schemas/PhotoKey'
        contactPhone:
          type: string
        contactEmail:
          type: string
        status:
          $ref: '#/components/schemas/ClassifiedStatus'
        hiddenReason:
          $ref: '#/components/schemas/HiddenReason'
        createdAt:
          type: string
          format: date-time
    ClassifiedPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Classified'
        nextCursor:
          type: string
          nullable: true
    Phone:
      description: >-
        Accepted in any common format; a number without a country code is Uruguayan. Returned in E.164, except that short and 0800 numbers have no country code.
      type: string
      nullable: true
      maxLength: 40
    ContactEmail:
      type: string
      nullable: true
      maxLength: 254
      pattern: '^[^\s@<>,;"()]+@[^\s@<>,;"()]+\.[^\s@<>,;"().]+$'
    Website:
      description: An http or https URL. Without a scheme, https is assumed.
      type: string
      nullable: true
      maxLength: 300
    EventTime:
      type: string
      format: date-time
      maxLength: 40
    EventStatus:
      type: string
      enum: [active, cancelled, hidden]
    EventLifecycleStatus:
      type: string
      enum: [active, cancelled]
    EventInput:
      description: startAt is within two years of now. endAt is later than startAt, by at most 90 days.
      type: object
      additionalProperties: false
      required: [title, startAt, endAt, venue, city, lat, lng]
      properties:
        title:
          type: string
          minLength: 3
          maxLength: 120
        description:
          type: string
          maxLength: 3000
        startAt:
          $ref: '#/components/schemas/EventTime'
        endAt:
          $ref: '#/components/schemas/EventTime'
        venue:
          type: string
          minLength: 2
          maxLength: 120
        address:
          type: string
          maxLength: 200
        city:
          $ref: '#/components/schemas/City'
        lat:
          $ref: '#/components/schemas/Latitude'
        lng:
          $ref: '#/components/schemas/Longitude'
        imageKey:
          $ref: '#/components/schemas/ImageKey'
    EventPatch:
      type: object
      additionalProperties: false
      properties:
        title:
          type: string
          minLength: 3
          maxLength: 120
        description:
          type: string
          maxLength: 3000
        startAt:
          $ref: '#/components/schemas/EventTime'
        endAt:
          $ref: '#/components/schemas/EventTime'
        venue:
          type: string
          minLength: 2
          maxLength: 120
        address:
          type: string
          maxLength: 200
        city:
          $ref: '#/components/schemas/City'
        lat:
          $ref: '#/components/schemas/Latitude'
        lng:
          $ref: '#/components/schemas/Longitude'
        imageKey:
          $ref: '#/components/schemas/ImageKey'
        status:
          $ref: '#/components/schemas/EventLifecycleStatus'
    Event:
      type: object
      required: [id, title, description, startAt, endAt, venue, address, city, lat, lng, imageKey, goingCount, isGoing, status, author, createdAt]
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        description:
          type: string
        startAt:
          type: string
          format: date-time
        endAt:
          type: string
          format: date-time
        venue:
          type: string
        address:
          type: string
        city:
          $ref: '#/components/schemas/City'
        lat:
          $ref: '#/components/schemas/Latitude'
        lng:
          $ref: '#/components/schemas/Longitude'
        distanceKm:
          type: number
          format: double
          description: Present when the request has lat and lng.
        imageKey:
          $ref: '#/components/schemas/ImageKey'
        goingCount:
          type: integer
        isGoing:
          type: boolean
          description: Whether the viewer is going.
        status:
          $ref: '#/components/schemas/EventStatus'
        hiddenReason:
          $ref: '#/components/schemas/HiddenReason'
        author:
          $ref: '#/components/schemas/Author'
        createdAt:
          type: string
          format: date-time
    EventPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Event'
        nextCursor:
          type: string
          nullable: true
    GeocodePrecision:
      type: string
      enum: [address, intersection, street, neighborhood, locality]
    GeocodeResult:
      type: object
      required: [label, lat, lng, precision, neighborhood, locality, department, city, partial]
      properties:
        label:
          type: string
        lat:
          $ref: '#/components/schemas/Latitude'
        lng:
          $ref: '#/components/schemas/Longitude'
        precision:
          $ref: '#/components/schemas/GeocodePrecision'
        neighborhood:
          type: string
          description: The locality where no neighborhood is known.
        locality:
          type: string
        department:
          type: string
        city:
          $ref: '#/components/schemas/City'
        partial:
          type: boolean
          description: The text is half-typed or ambiguous, so the user must confirm this result.
    GeocodeResultList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/GeocodeResult'
    GuideStatus:
      type: string
      enum: [draft, published, hidden]
    GuideInputStatus:
      type: string
      enum: [draft, published]
    GuidePhase:
      description: The guide's part of the checklist. With `none` it is not on the checklist.
      type: string
      enum: [before_travel, first_week, first_month, first_three_months, none]
    GuideAudience:
      type: string
      enum: [everyone, mercosur, non_mercosur, parents, drivers, workers]
    GuideTitle:
      type: string
      minLength: 1
      maxLength: 120
    GuideSummary:
      type: string
      maxLength: 300
    GuideStepBody:
      type: string
      minLength: 1
      maxLength: 2000
    GuideTranslation:
      description: The text in the language other than `language`. The guide and all its steps have one, or none does.
      type: object
      nullable: true
      additionalProperties: false
      required: [title]
      properties:
        title:
          $ref: '#/components/schemas/GuideTitle'
        summary:
          $ref: '#/components/schemas/GuideSummary'
    GuideStepTranslation:
      type: object
      nullable: true
      additionalProperties: false
      required: [title, body]
      properties:
        title:
          $ref: '#/components/schemas/GuideTitle'
        body:
          $ref: '#/components/schemas/GuideStepBody'
    GuideStepInput:
      type: object
      additionalProperties: false
      required: [title, body]
      properties:
        id:
          type: string
          format: uuid
          description: Progress refers to it. A step sent without the ID of one of the guide's steps gets a new ID.
        title:
          $ref: '#/components/schemas/GuideTitle'
        body:
          $ref: '#/components/schemas/GuideStepBody'
        translation:
          $ref: '#/components/schemas/GuideStepTranslation'
        agency:
          type: string
          maxLength: 80
          x-go-type-skip-optional-pointer: true
        website:
          $ref: '#/components/schemas/Website'
        audience:
          $ref: '#/components/schemas/GuideAudience'
    GuideStep:
      type: object
      required: [id, title, body, translation, agency, website, audience]
      properties:
        id:
          type: string
          format: uuid
          description: Progress refers to it. A step sent without the ID of one of the guide's steps gets a new ID.
        title:
          $ref: '#/components/schemas/GuideTitle'
        body:
          $ref: '#/components/schemas/GuideStepBody'
        translation:
          $ref: '#/components/schemas/GuideStepTranslation'
        agency:
          type: string
          maxLength: 80
          x-go-type-skip-optional-pointer: true
        website:
          $ref: '#/components/schemas/Website'
        audience:
          $ref: '#/components/schemas/GuideAudience'
    GuideInput:
      description: >-
        Defaults: the language of the Accept-Language header, phase `none`, audience `everyone` and status `published`.
      type: object
      additionalProperties: false
      required: [topic, title, steps]
      properties:
        topic:
          $ref: '#/components/schemas/Topic'
        title:
          $ref: '#/components/schemas/GuideTitle'
        summary:
          $ref: '#/components/schemas/GuideSummary'
        language:
          $ref: '#/components/schemas/Language'
        translation:
          $ref: '#/components/schemas/GuideTranslation'
        steps:
          type: array
          minItems: 1
          maxItems: 20
          items:
            $ref: '#/components/schemas/GuideStepInput'
        phase:
          $ref: '#/components/schemas/GuidePhase'
        audience:
          $ref: '#/components/schemas/GuideAudience'
        relatedQuestionIds:
          type: array
          maxItems: 10
          uniqueItems: true
          items:
            type: string
            format: uuid
        status:
          $ref: '#/components/schemas/GuideInputStatus'
        version:
          type: integer
          minimum: 1
          maximum: 1000000000
          description: The version that an edit is based on. A stale one gets a 409.
    GuidePatch:
      type: object
      additionalProperties: false
      properties:
        topic:
          $ref: '#/components/schemas/Topic'
        title:
          $ref: '#/components/schemas/GuideTitle'
        summary:
          $ref: '#/components/schemas/GuideSummary'
        language:
          $ref: '#/components/schemas/Language'
        translation:
          $ref: '#/components/schemas/GuideTranslation'
        steps:
          type: array
          minItems: 1
          maxItems: 20
          items:
            $ref: '#/components/schemas/GuideStepInput'
        phase:
          $ref: '#/components/schemas/GuidePhase'
        audience:
          $ref: '#/components/schemas/GuideAudience'
        relatedQuestionIds:
          type: array
          maxItems: 10
          uniqueItems: true
          items:
            type: string
            format: uuid
        status:
          $ref: '#/components/schemas/GuideInputStatus'
        version:
          type: integer
          minimum: 1
          maximum: 1000000000
          description: The version that an edit is based on. A stale one gets a 409.
    Guide:
      type: object
      required:
        - id
        - topic
        - title
        - summary
        - language
        - translation
        - steps
        - phase
        - audience
        - relatedQuestionIds
        - relatedQuestions
        - lastReviewedAt
        - version
        - status
        - author
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        version:
          type: integer
        topic:
          $ref: '#/components/schemas/Topic'
        title:
          type: string
        summary:
          type: string
        language:
          $ref: '#/components/schemas/Language'
        translation:
          $ref: '#/components/schemas/GuideTranslation'
        steps:
          type: array
          items:
            $ref: '#/components/schemas/GuideStep'
        phase:
          $ref: '#/components/schemas/GuidePhase'
        audience:
          $ref: '#/components/schemas/GuideAudience'
        relatedQuestionIds:
          description: Only the questions that the viewer may open.
          type: array
          items:
            type: string
            format: uuid
        relatedQuestions:
          type: array
          items:
            $ref: '#/components/schemas/PostSummary'
        lastReviewedAt:
          description: Null until the guide is first published or marked as reviewed.
          type: string
          format: date-time
          nullable: true
        status:
          $ref: '#/components/schemas/GuideStatus'
        hiddenReason:
          $ref: '#/components/schemas/HiddenReason'
        author:
          $ref: '#/components/schemas/Author'
        createdAt:
          type: string
          format: date-time
    GuidePage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Guide'
        nextCursor:
          type: string
          nullable: true
    ChecklistProgress:
      type: object
      required: [completedStepIds]
      properties:
        completedStepIds:
          type: array
          items:
            type: string
            format: uuid
    ChecklistProgressPatch:
      description: A step in both lists is reopened.
      type: object
      additionalProperties: false
      properties:
        completedStepIds:
          type: array
          maxItems: 5000
          items:
            type: string
            format: uuid
          x-go-type-skip-optional-pointer: true
        reopenedStepIds:
          type: array
          maxItems: 5000
          items:
            type: string
            format: uuid
          x-go-type-skip-optional-pointer: true
    Home:
      type: object
      required: [news, events, areEventsNearby, questions]
      properties:
        news:
          description: The latest items for the city or for no city.
          type: array
          maxItems: 5
          items:
            $ref: '#/components/schemas/HomeNewsItem'
        events:
          description: The next events within 25 km of lat and lng or, if there are none, in the city.
          type: array
          maxItems: 3
          items:
            $ref: '#/components/schemas/HomeEvent'
        areEventsNearby:
          type: boolean
          description: Whether the events were selected by lat and lng.
        questions:
          description: The city's newest open questions.
          type: array
          maxItems: 3
          items:
            $ref: '#/components/schemas/HomeQuestion'
    HomeNewsItem:
      type: object
      required: [id, headline, language, imageKey, publishedAt]
      properties:
        id:
          type: string
          format: uuid
        headline:
          type: string
          description: 'In the language of the Accept-Language header, if the item has it.'
        language:
          $ref: '#/components/schemas/Language'
        imageKey:
          $ref: '#/components/schemas/ImageKey'
        publishedAt:
          type: string
          format: date-time
    HomeEvent:
      type: object
      required: [id, title, startAt, endAt, venue, status]
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        startAt:
          type: string
          format: date-time
        endAt:
          type: string
          format: date-time
        venue:
          type: string
        status:
          $ref: '#/components/schemas/EventStatus'
        distanceKm:
          type: number
          format: double
    HomeQuestion:
      type: object
      required: [id, title, topic, city, status, answerCount, author, createdAt]
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        topic:
          $ref: '#/components/schemas/Topic'
        city:
          $ref: '#/components/schemas/City'
        status:
          $ref: '#/components/schemas/QuestionStatus'
        answerCount:
          type: integer
        author:
          $ref: '#/components/schemas/Author'
        createdAt:
          type: string
          format: date-time
    Operator:
      type: object
      required: [name, contactEmail]
      properties:
        name:
          type: string
          description: The OPERATOR_NAME setting.
        contactEmail:
          type: string
          description: The CONTACT_EMAIL setting. Empty if it is not set.
    DealType:
      type: string
      enum: [rent, sale]
    ListingKind:
      type: string
      enum: [apartment, house, room, land, commercial]
    LeaseTerm:
      type: string
      enum: [annual, winter, seasonal]
    PricePeriod:
      type: string
      enum: [month, fortnight, week, night]
    Guarantee:
      type: string
      enum: [none, deposit, insurance, anda, cgn, property]
    ListingStatus:
      type: string
      enum: [draft, active, rented_sold, hidden]
    ListingStatusInput:
      type: string
      enum: [draft, active, rented_sold]
    ListingSort:
      description: The price sorts require currency. The distance sort requires lat and lng.
      type: string
      enum: [newest, price, price_desc, distance]
    ListingFilters:
      description: The conditions on a listing's own fields. Each is also a query parameter.
      type: object
      additionalProperties: false
      properties:
        dealType:
          $ref: '#/components/schemas/DealType'
        kind:
          $ref: '#/components/schemas/ListingKind'
        currency:
          $ref: '#/components/schemas/Currency'
        minPrice:
          type: number
          format: double
          minimum: 0
          maximum: 9999999999
          description: Inclusive. Requires currency.
        maxPrice:
          type: number
          format: double
          minimum: 0
          maximum: 9999999999
          description: Inclusive. Requires currency.
        bedrooms:
          type: integer
          minimum: 0
          maximum: 10
        minBedrooms:
          type: integer
          minimum: 0
          maximum: 10
        furnished:
          type: boolean
        petsAllowed:
          type: boolean
        neighborhood:
          type: string
          maxLength: 80
        leaseTerm:
          $ref: '#/components/schemas/LeaseTerm'
        noLocalGuarantor:
          type: boolean
          description: Whether acceptedGuarantees includes none or deposit.
        city:
          $ref: '#/components/schemas/City'
        bounds:
          type: string
          maxLength: 120
    ListingInput:
      description: >-
        A new listing is active unless status says otherwise. Unless it is a draft, a listing needs dealType, kind, price, currency, city, address, lat, lng, a photo, and contactPhone or contactEmail. In an edit, an absent field keeps its value and null clears it.
      type: object
      additionalProperties: false
      properties:
        status:
          $ref: '#/components/schemas/ListingStatusInput'
        dealType:
          $ref: '#/components/schemas/DealType'
        kind:
          $ref: '#/components/schemas/ListingKind'
        price:
          nullable: true
          allOf: [{$ref: '#/components/schemas/Price'}]
        currency:
          $ref: '#/components/schemas/Currency'
        pricePeriod:
          $ref: '#/components/schemas/PricePeriod'
        commonExpenses:
          type: number
          format: double
          nullable: true
          minimum: 0
          maximum: 9999999999
        commonExpensesCurrency:
          $ref: '#/components/schemas/Currency'
        leaseTerm:
          nullable: true
          allOf: [{$ref: '#/components/schemas/LeaseTerm'}]
        acceptedGuarantees:
          type: array
          maxItems: 6
          uniqueItems: true
          items:
            $ref: '#/components/schemas/Guarantee'
        bedrooms:
          type: integer
          nullable: true
          minimum: 0
          maximum: 10
        bathrooms:
          type: integer
          nullable: true
          minimum: 0
          maximum: 20
        areaM2:
          type: number
          format: double
          nullable: true
          minimum: 1
          maximum: 100000000
        furnished:
          type: boolean
        petsAllowed:
          type: boolean
        city:
          $ref: '#/components/schemas/City'
        neighborhood:
          type: string
          maxLength: 80
        address:
          type: string
          maxLength: 200
        lat:
          nullable: true
          allOf: [{$ref: '#/components/schemas/Latitude'}]
        lng:
          nullable: true
          allOf: [{$ref: '#/components/schemas/Longitude'}]
        photoKeys:
          type: array
          maxItems: 12
          uniqueItems: true
          items:
            $ref: '#/components/schemas/PhotoKey'
        description:
          type: string
          maxLength: 3000
        contactPhone:
          $ref: '#/components/schemas/Phone'
        contactEmail:
          $ref: '#/components/schemas/ContactEmail'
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
        id:
          type: string
          format: uuid
        author:
          $ref: '#/components/schemas/Author'
        status:
          $ref: '#/components/schemas/ListingStatus'
        hiddenReason:
          $ref: '#/components/schemas/HiddenReason'
        dealType:
          $ref: '#/components/schemas/DealType'
        kind:
          $ref: '#/components/schemas/ListingKind'
        price:
          $ref: '#/components/schemas/Price'
        currency:
          $ref: '#/components/schemas/Currency'
        pricePeriod:
          $ref: '#/components/schemas/PricePeriod'
        commonExpenses:
          type: number
          format: double
          description: Monthly. Zero means none; absent means unknown.
        commonExpensesCurrency:
          $ref: '#/components/schemas/Currency'
        leaseTerm:
          $ref: '#/components/schemas/LeaseTerm'
        acceptedGuarantees:
          type: array
          items:
            $ref: '#/components/schemas/Guarantee'
        bedrooms:
          type: integer
        bathrooms:
          type: integer
        areaM2:
          type: number
          format: double
        furnished:
          type: boolean
        petsAllowed:
          type: boolean
        city:
          $ref: '#/components/schemas/City'
        neighborhood:
          type: string
        address:
          type: string
        lat:
          $ref: '#/components/schemas/Latitude'
        lng:
          $ref: '#/components/schemas/Longitude'
        distanceKm:
          type: number
          format: double
          description: In a list requested with lat and lng.
        photoKeys:
          type: array
          items:
            $ref: '#/components/schemas/PhotoKey'
        description:
          type: string
        contactPhone:
          type: string
        contactEmail:
          type: string
        publishedAt:
          type: string
          format: date-time
          description: The key of the newest sort.
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
    ListingPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Listing'
        nextCursor:
          type: string
          nullable: true
    ListingCount:
      type: object
      required: [count, isCapped, otherCurrencyCount, isOtherCurrencyCapped]
      properties:
        count:
          type: integer
        isCapped:
          type: boolean
          description: True if more than count listings match.
        otherCurrencyCount:
          type: integer
          description: The listings in the other currency, at any price, that match the other filters. Zero without currency.
        isOtherCurrencyCapped:
          type: boolean
    TargetType:
      type: string
      enum: [question, answer, provider, review, listing, classified, event, news, guide, user]
    ReportReason:
      type: string
      enum: [spam, scam, offensive, wrong_info, other]
    ReportStatus:
      type: string
      enum: [open, resolved]
    ReportInput:
      type: object
      additionalProperties: false
      required: [targetType, targetId, reason]
      properties:
        targetType:
          $ref: '#/components/schemas/TargetType'
        targetId:
          type: string
          format: uuid
        reason:
          $ref: '#/components/schemas/ReportReason'
        note:
          type: string
          maxLength: 1000
    Report:
      type: object
      required: [id, targetType, targetId, reason, status, createdAt]
      properties:
        id:
          type: string
          format: uuid
        targetType:
          $ref: '#/components/schemas/TargetType'
        targetId:
          type: string
          format: uuid
        reason:
          $ref: '#/components/schemas/ReportReason'
        note:
          type: string
        status:
          $ref: '#/components/schemas/ReportStatus'
        createdAt:
          type: string
          format: date-time
    ModerationQueueKind:
      type: string
      enum: [reported, pending]
    ModerationAction:
      type: string
      enum: [hide, restore, dismiss, approve, verify, ban, unban]
    ModerationActionInput:
      type: object
      additionalProperties: false
      required: [action, targetId]
      properties:
        action:
          $ref: '#/components/schemas/ModerationAction'
        targetId:
          type: string
          format: uuid
        reason:
          type: string
          maxLength: 500
          description: A report reason code or text. The author of a hidden post sees it.
        hidePosts:
          type: boolean
          description: "With ban, also hide all of the member's posts."
    ModerationActionResult:
      type: object
      required: [changed]
      properties:
        changed:
          type: boolean
          description: False if the target was already in that state; nothing is logged then.
    MemberHistory:
      type: object
      required: [id, displayName, role, banned, postCount, reportedCount, hiddenCount, createdAt]
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        role:
          $ref: '#/components/schemas/Role'
        banned:
          type: boolean
        postCount:
          type: integer
        reportedCount:
          type: integer
          description: 'Items ever reported, deleted ones included.'
        hiddenCount:
          type: integer
          description: 'Posts ever hidden by a moderator, deleted ones included.'
        createdAt:
          type: string
          format: date-time
    ModerationItem:
      type: object
      required: [id, targetType, isAutoHidden, reports, createdAt]
      properties:
        id:
          type: string
          format: uuid
          description: The targetId for an action.
        targetType:
          $ref: '#/components/schemas/TargetType'
        post:
          $ref: '#/components/schemas/PostSummary'
        member:
          $ref: '#/components/schemas/MemberHistory'
        isAutoHidden:
          type: boolean
        reports:
          type: array
          items:
            $ref: '#/components/schemas/Report'
          description: The open reports.
        createdAt:
          type: string
          format: date-time
          description: The time that the list sorts by.
    ModerationItemPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/ModerationItem'
        nextCursor:
          type: string
          nullable: true
    ModerationLogEntry:
      type: object
      required: [id, action, targetType, targetId, moderator, member, createdAt]
      properties:
        id:
          type: string
          format: uuid
        action:
          $ref: '#/components/schemas/ModerationAction'
        targetType:
          $ref: '#/components/schemas/TargetType'
        targetId:
          type: string
          format: uuid
        post:
          $ref: '#/components/schemas/PostSummary'
        moderator:
          $ref: '#/components/schemas/Author'
        member:
          $ref: '#/components/schemas/Author'
        reason:
          type: string
        createdAt:
          type: string
          format: date-time
    ModerationLogPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/ModerationLogEntry'
        nextCursor:
          type: string
          nullable: true
    BlockedMember:
      type: object
      required: [id, displayName, blockedAt]
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        blockedAt:
          type: string
          format: date-time
    BlockedMemberPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/BlockedMember'
        nextCursor:
          type: string
          nullable: true
    NewsStatus:
      type: string
      enum: [published, hidden]
    NewsHeadline:
      type: string
      minLength: 1
      maxLength: 150
    NewsBody:
      type: string
      minLength: 1
      maxLength: 6000
    NewsTranslation:
      description: The text in the language other than `language`.
      type: object
      nullable: true
      additionalProperties: false
      required: [headline, body]
      properties:
        headline:
          $ref: '#/components/schemas/NewsHeadline'
        body:
          $ref: '#/components/schemas/NewsBody'
    NewsInput:
      description: '`language` defaults to the language of the Accept-Language header.'
      type: object
      additionalProperties: false
      required: [headline, body]
      properties:
        headline:
          $ref: '#/components/schemas/NewsHeadline'
        body:
          $ref: '#/components/schemas/NewsBody'
        language:
          $ref: '#/components/schemas/Language'
        translation:
          $ref: '#/components/schemas/NewsTranslation'
        imageKey:
          $ref: '#/components/schemas/ImageKey'
        city:
          nullable: true
          allOf: [{$ref: '#/components/schemas/City'}]
    NewsPatch:
      type: object
      additionalProperties: false
      properties:
        headline:
          $ref: '#/components/schemas/NewsHeadline'
        body:
          $ref: '#/components/schemas/NewsBody'
        language:
          $ref: '#/components/schemas/Language'
        translation:
          $ref: '#/components/schemas/NewsTranslation'
        imageKey:
          $ref: '#/components/schemas/ImageKey'
        city:
          nullable: true
          allOf: [{$ref: '#/components/schemas/City'}]
    NewsItem:
      type: object
      required: [id, headline, body, language, translation, imageKey, city, status, author, publishedAt]
      properties:
        id:
          type: string
          format: uuid
        headline:
          type: string
        body:
          type: string
        language:
          $ref: '#/components/schemas/Language'
        translation:
          $ref: '#/components/schemas/NewsTranslation'
        imageKey:
          $ref: '#/components/schemas/ImageKey'
        city:
          nullable: true
          allOf: [{$ref: '#/components/schemas/City'}]
        status:
          $ref: '#/components/schemas/NewsStatus'
        hiddenReason:
          $ref: '#/components/schemas/HiddenReason'
        author:
          $ref: '#/components/schemas/Author'
        publishedAt:
          type: string
          format: date-time
    NewsPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/NewsItem'
        nextCursor:
          type: string
          nullable: true
    NotificationKind:
      type: string
      enum:
        - answer_created
        - answer_accepted
        - question_created
        - event_changed
        - event_cancelled
        - post_hidden
        - post_restored
        - provider_approved
        - listing_matched
        - queue_item_added
    Notification:
      type: object
      required: [id, kind, isRead, createdAt]
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/NotificationKind'
        post:
          $ref: '#/components/schemas/PostSummary'
        isRead:
          type: boolean
        createdAt:
          type: string
          format: date-time
    NotificationPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
        nextCursor:
          type: string
          nullable: true
    NotificationCount:
      type: object
      required: [unreadCount]
      properties:
        unreadCount:
          type: integer
    NotificationEvent:
      description: Sent to the sockets that authenticated as the recipient.
      type: object
      required: [type, unreadCount]
      properties:
        type:
          type: string
          enum: [notifications.updated]
        unreadCount:
          type: integer
    NotificationSettings:
      type: object
      required: [disabledKinds, helpTopics, helpCities, mailEnabled]
      properties:
        disabledKinds:
          type: array
          maxItems: 20
          items:
            $ref: '#/components/schemas/NotificationKind'
        helpTopics:
          type: array
          maxItems: 20
          items:
            $ref: '#/components/schemas/Topic'
          description: A resident hears of new questions on these.
        helpCities:
          type: array
          maxItems: 20
          items:
            $ref: '#/components/schemas/City'
          description: Empty means every city.
        mailEnabled:
          type: boolean
    NotificationSettingsPatch:
      type: object
      additionalProperties: false
      properties:
        disabledKinds:
          type: array
          maxItems: 20
          items:
            $ref: '#/components/schemas/NotificationKind'
        helpTopics:
          type: array
          maxItems: 20
          items:
            $ref: '#/components/schemas/Topic'
          description: A resident hears of new questions on these.
        helpCities:
          type: array
          maxItems: 20
          items:
            $ref: '#/components/schemas/City'
          description: Empty means every city.
        mailEnabled:
          type: boolean
    PhotoKey:
      type: string
      maxLength: 64
      pattern: '^[A-Za-z0-9-]+$'
    ImageKey:
      description: The PhotoKey of a post that has at most one photo.
      type: string
      nullable: true
      maxLength: 64
      pattern: '^[A-Za-z0-9-]+$'
    PhotoUpload:
      type: object
      required: [key]
      properties:
        key:
          $ref: '#/components/schemas/PhotoKey'
    ProviderCategory:
      type: string
      enum: [lawyer, accountant, relocation, healthcare, real_estate_agent, tradesperson, translator, other]
    ProviderStatus:
      type: string
      enum: [pending, active, hidden]
    ProviderSort:
      description: '`distance` requires lat and lng. The default is `rating`, or the best match first with `q`.'
      type: string
      enum: [rating, distance]
    SpokenLanguage:
      description: An ISO 639-1 code.
      type: string
      enum: [es, en, pt, de, fr, it, ru, zh, ar, he]
    ProviderInput:
      type: object
      additionalProperties: false
      required: [name, category, city, address, lat, lng]
      properties:
        name:
          type: string
          minLength: 2
          maxLength: 100
        category:
          $ref: '#/components/schemas/ProviderCategory'
        description:
          type: string
          maxLength: 2000
        languages:
          type: array
          maxItems: 10
          uniqueItems: true
          items:
            $ref: '#/components/schemas/SpokenLanguage'
        phone:
          $ref: '#/components/schemas/Phone'
        website:
          $ref: '#/components/schemas/Website'
        city:
          $ref: '#/components/schemas/City'
        address:
          type: string
          minLength: 2
          maxLength: 200
        neighborhood:
          type: string
          maxLength: 80
        lat:
          $ref: '#/components/schemas/Latitude'
        lng:
          $ref: '#/components/schemas/Longitude'
    ProviderPatch:
      type: object
      additionalProperties: false
      properties:
        name:
          type: string
          minLength: 2
          maxLength: 100
        category:
          $ref: '#/components/schemas/ProviderCategory'
        description:
          type: string
          maxLength: 2000
        languages:
          type: array
          maxItems: 10
          uniqueItems: true
          items:
            $ref: '#/components/schemas/SpokenLanguage'
        phone:
          $ref: '#/components/schemas/Phone'
        website:
          $ref: '#/components/schemas/Website'
        city:
          $ref: '#/components/schemas/City'
        address:
          type: string
          minLength: 2
          maxLength: 200
        neighborhood:
          type: string
          maxLength: 80
        lat:
          $ref: '#/components/schemas/Latitude'
        lng:
          $ref: '#/components/schemas/Longitude'
    Provider:
      type: object
      required: [id, name, category, description, languages, phone, website, city, address, neighborhood, lat, lng, trusted, verifiedAt, ratingAvg, ratingCount, starCounts, status, author, createdAt]
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        category:
          $ref: '#/components/schemas/ProviderCategory'
        description:
          type: string
        languages:
          type: array
          items:
            $ref: '#/components/schemas/SpokenLanguage'
        phone:
          $ref: '#/components/schemas/Phone'
        website:
          $ref: '#/components/schemas/Website'
        city:
          $ref: '#/components/schemas/City'
        address:
          type: string
        neighborhood:
          type: string
        lat:
          $ref: '#/components/schemas/Latitude'
        lng:
          $ref: '#/components/schemas/Longitude'
        distanceKm:
          type: number
          format: double
          description: Present when the request has lat and lng.
        trusted:
          type: boolean
        verifiedAt:
          type: string
          format: date-time
          nullable: true
        ratingAvg:
          type: number
          format: double
          nullable: true
          description: Rounded to 1 decimal. Null with no visible review.
        ratingCount:
          type: integer
        starCounts:
          type: array
          items:
            type: integer
          description: 'The number of visible reviews with 1, 2, 3, 4 and 5 stars.'
        ownReview:
          $ref: '#/components/schemas/Review'
        status:
          $ref: '#/components/schemas/ProviderStatus'
        hiddenReason:
          $ref: '#/components/schemas/HiddenReason'
        author:
          $ref: '#/components/schemas/Author'
        createdAt:
          type: string
          format: date-time
    ProviderPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Provider'
        nextCursor:
          type: string
          nullable: true
    ReviewStatus:
      type: string
      enum: [visible, hidden]
    ReviewInput:
      type: object
      additionalProperties: false
      required: [stars]
      properties:
        stars:
          type: integer
          minimum: 1
          maximum: 5
        text:
          type: string
          maxLength: 1000
    ReviewPatch:
      type: object
      additionalProperties: false
      properties:
        stars:
          type: integer
          minimum: 1
          maximum: 5
        text:
          type: string
          maxLength: 1000
    Review:
      type: object
      required: [id, providerId, stars, text, status, author, createdAt]
      properties:
        id:
          type: string
          format: uuid
        providerId:
          type: string
          format: uuid
        stars:
          type: integer
        text:
          type: string
        status:
          $ref: '#/components/schemas/ReviewStatus'
        hiddenReason:
          $ref: '#/components/schemas/HiddenReason'
        author:
          $ref: '#/components/schemas/Author'
        createdAt:
          type: string
          format: date-time
        editedAt:
          type: string
          format: date-time
    ReviewPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Review'
        nextCursor:
          type: string
          nullable: true
    QuestionStatus:
      type: string
      enum: [open, answered, closed, hidden]
    PublicQuestionStatus:
      type: string
      enum: [open, answered, closed]
    AnswerStatus:
      type: string
      enum: [visible, hidden]
    Question:
      type: object
      required: [id, author, title, body, topic, city, status, acceptedAnswerId, answerCount, createdAt, updatedAt]
      properties:
        id:
          type: string
          format: uuid
        author:
          $ref: '#/components/schemas/Author'
        title:
          type: string
        body:
          type: string
        topic:
          $ref: '#/components/schemas/Topic'
        city:
          $ref: '#/components/schemas/City'
        status:
          $ref: '#/components/schemas/QuestionStatus'
        hiddenReason:
          $ref: '#/components/schemas/HiddenReason'
        acceptedAnswerId:
          type: string
          format: uuid
          nullable: true
        answerCount:
          type: integer
          description: Hidden answers are not counted.
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
          description: The last activity. The question closes 90 days after it.
        editedAt:
          type: string
          format: date-time
    QuestionPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Question'
        nextCursor:
          type: string
          nullable: true
    QuestionInput:
      type: object
      additionalProperties: false
      required: [title, topic, city]
      properties:
        title:
          type: string
          minLength: 10
          maxLength: 150
        body:
          type: string
          maxLength: 3000
        topic:
          $ref: '#/components/schemas/Topic'
        city:
          $ref: '#/components/schemas/City'
    QuestionPatch:
      type: object
      additionalProperties: false
      properties:
        title:
          type: string
          minLength: 10
          maxLength: 150
        body:
          type: string
          maxLength: 3000
        topic:
          $ref: '#/components/schemas/Topic'
        city:
          $ref: '#/components/schemas/City'
    AcceptedAnswerInput:
      type: object
      additionalProperties: false
      required: [answerId]
      properties:
        answerId:
          type: string
          format: uuid
    Answer:
      type: object
      required: [id, questionId, author, authorIsResident, body, upvotes, status, createdAt]
      properties:
        id:
          type: string
          format: uuid
        questionId:
          type: string
          format: uuid
        author:
          $ref: '#/components/schemas/Author'
        authorIsResident:
          type: boolean
          description: "Self-declared, and copied from the profile when the answer was posted."
        body:
          type: string
        upvotes:
          type: integer
        isUpvoted:
          type: boolean
          description: Whether the viewer upvoted it. Absent for a visitor and in live events.
        status:
          $ref: '#/components/schemas/AnswerStatus'
        hiddenReason:
          $ref: '#/components/schemas/HiddenReason'
        createdAt:
          type: string
          format: date-time
        editedAt:
          type: string
          format: date-time
    AnswerPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Answer'
        nextCursor:
          type: string
          nullable: true
    AnswerInput:
      type: object
      additionalProperties: false
      required: [body]
      properties:
        body:
          type: string
          minLength: 1
          maxLength: 3000
    AnswerCounts:
      type: object
      required: [answerCount, acceptedCount]
      properties:
        answerCount:
          type: integer
        acceptedCount:
          type: integer
    SocketRequest:
      type: object
      required: [type]
      properties:
        type:
          type: string
          enum: [subscribe, unsubscribe, authenticate, ping]
        questionId:
          type: string
          format: uuid
          description: Required by subscribe and unsubscribe.
        token:
          type: string
          description: Required by authenticate.
    SocketMessage:
      anyOf:
        - $ref: '#/components/schemas/SocketReply'
        - $ref: '#/components/schemas/QuestionEvent'
        - $ref: '#/components/schemas/QuestionRemovalEvent'
        - $ref: '#/components/schemas/AnswerEvent'
        - $ref: '#/components/schemas/AnswerRemovalEvent'
        - $ref: '#/components/schemas/NotificationEvent'
    SocketReply:
      description: Each request gets one reply, in order.
      type: object
      required: [type]
      properties:
        type:
          type: string
          enum: [subscribed, unsubscribed, authenticated, pong, error]
        questionId:
          type: string
          format: uuid
        code:
          type: string
          enum: [invalid_request, unauthenticated, too_many_subscriptions]
    QuestionEvent:
      type: object
      required: [type, question]
      properties:
        type:
          type: string
          enum: [question.updated]
        question:
          $ref: '#/components/schemas/Question'
    AnswerEvent:
      type: object
      required: [type, answer]
      properties:
        type:
          type: string
          enum: [answer.created, answer.updated]
        answer:
          $ref: '#/components/schemas/Answer'
    QuestionRemovalEvent:
      type: object
      required: [type, question]
      properties:
        type:
          type: string
          enum: [question.updated]
        question:
          $ref: '#/components/schemas/RemovedQuestion'
    AnswerRemovalEvent:
      type: object
      required: [type, answer]
      properties:
        type:
          type: string
          enum: [answer.updated]
        answer:
          $ref: '#/components/schemas/RemovedAnswer'
    RemovedQuestion:
      description: A question that was hidden or deleted.
      type: object
      required: [id, status]
      properties:
        id:
          type: string
          format: uuid
        status:
          type: string
          enum: [hidden]
    RemovedAnswer:
      description: An answer that was hidden or deleted.
      type: object
      required: [id, questionId, status]
      properties:
        id:
          type: string
          format: uuid
        questionId:
          type: string
          format: uuid
        status:
          type: string
          enum: [hidden]
    SavedIds:
      type: object
      required: [ids]
      properties:
        ids:
          type: array
          items:
            type: string
            format: uuid
    SearchType:
      type: string
      enum: [guide, question, provider, listing, classified, event, news]
    SearchHit:
      type: object
      required: [id, type, post, excerpt, isAnswerExcerpt, highlights]
      properties:
        id:
          type: string
          format: uuid
        type:
          $ref: '#/components/schemas/SearchType'
        post:
          $ref: '#/components/schemas/PostSummary'
        excerpt:
          type: string
          description: 'The passage that matches best, or the start of the text.'
        isAnswerExcerpt:
          type: boolean
          description: The excerpt comes from one of the question's answers.
        highlights:
          description: The matching words, spelled as in the title and the excerpt.
          type: array
          items:
            type: string
    SearchPage:
      type: object
      required: [items, nextCursor, truncatedTypes]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/SearchHit'
        nextCursor:
          type: string
          nullable: true
          description: Null unless exactly one type was requested.
        truncatedTypes:
          description: The types that have more matches than this page holds.
          type: array
          items:
            $ref: '#/components/schemas/SearchType'
paths:
  /me:
    delete:
      operationId: deleteMe
      summary: Delete the account and its content.
      tags: [account]
      x-access: account
      parameters:
        - name: eraseAnswers
          in: query
          description: Delete the account's answers instead of keeping them without an author.
          schema: {type: boolean, default: false}
      responses:
        '204':
          description: Deleted.
        default:
          $ref: '#/components/responses/Error'
    get:
      operationId: getMe
      summary: Read the signed-in user.
      tags: [auth]
      x-access: account
      responses:
        '200':
          description: The user.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updateMe
      summary: Set up or edit the profile.
      tags: [auth]
      x-access: account
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UserPatch'
      responses:
        '200':
          description: The updated user.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
        default:
          $ref: '#/components/responses/Error'
  /me/export:
    get:
      operationId: exportMyData
      summary: Read the account's profile, posts and activity.
      tags: [account]
      x-access: account
      x-rate-limit: export
      responses:
        '200':
          description: A consistent snapshot.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccountExport'
        default:
          $ref: '#/components/responses/Error'
  /me/alerts:
    get:
      operationId: listAlerts
      summary: List all of the viewer's rental alerts, newest first.
      tags: [alert]
      x-access: account
      responses:
        '200':
          description: The only page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AlertPage'
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: createAlert
      summary: Be notified of new listings that match the filters. Equal filters return the existing alert.
      tags: [alert]
      x-access: account
      x-rate-limit: post
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AlertInput'
      responses:
        '201':
          description: The alert.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Alert'
        default:
          $ref: '#/components/responses/Error'
  /me/alerts/{id}:
    delete:
      operationId: deleteAlert
      summary: Remove an alert.
      tags: [alert]
      x-access: account
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: The viewer has no such alert now.
        default:
          $ref: '#/components/responses/Error'
  /auth/sign-up:
    post:
      operationId: signUp
      summary: Create an account. Calling this accepts the terms.
      tags: [auth]
      x-access: public
      x-rate-limit: auth
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignUpInput'
      responses:
        '201':
          description: The first session of the account.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
        default:
          $ref: '#/components/responses/Error'
  /auth/sign-in:
    post:
      operationId: signIn
      summary: Sign in with an email address and a password.
      tags: [auth]
      x-access: public
      x-rate-limit: auth
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInInput'
      responses:
        '200':
          description: A new session.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
        default:
          $ref: '#/components/responses/Error'
  /auth/google:
    post:
      operationId: signInWithGoogle
      summary: Sign in or sign up with a Google ID token. Calling this accepts the terms.
      tags: [auth]
      x-access: public
      x-rate-limit: auth
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GoogleSignInInput'
      responses:
        '200':
          description: A new session.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
        default:
          $ref: '#/components/responses/Error'
  /auth/sign-out:
    post:
      operationId: signOut
      summary: Revoke the token of this request.
      tags: [auth]
      x-access: account
      responses:
        '204':
          description: Revoked.
        default:
          $ref: '#/components/responses/Error'
  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      summary: Mail a password reset code.
      tags: [auth]
      x-access: public
      x-rate-limit: auth
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordResetInput'
      responses:
        '204':
          description: The same response whether or not the address has an account.
        default:
          $ref: '#/components/responses/Error'
  /auth/password-reset/confirm:
    post:
      operationId: confirmPasswordReset
      summary: Set a new password with a mailed code, revoking every earlier token.
      tags: [auth]
      x-access: public
      x-rate-limit: auth
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordResetConfirmationInput'
      responses:
        '200':
          description: A new session.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
        default:
          $ref: '#/components/responses/Error'
  /me/password:
    put:
      operationId: changePassword
      summary: Change the password, revoking every other token.
      tags: [auth]
      x-access: account
      x-rate-limit: auth
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordChangeInput'
      responses:
        '204':
          description: Changed.
        default:
          $ref: '#/components/responses/Error'
  /me/email-confirmation:
    post:
      operationId: requestEmailConfirmation
      summary: Mail a code that confirms the account's address.
      tags: [auth]
      x-access: account
      x-rate-limit: auth
      responses:
        '204':
          description: Queued.
        default:
          $ref: '#/components/responses/Error'
  /me/email-confirmation/confirm:
    post:
      operationId: confirmEmail
      summary: Confirm the account's address with a mailed code.
      tags: [auth]
      x-access: account
      x-rate-limit: auth
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailConfirmationInput'
      responses:
        '200':
          description: The updated user.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
        default:
          $ref: '#/components/responses/Error'
  /classifieds:
    get:
      operationId: listClassifieds
      summary: List the unsold ads, newest first, or best match first with `q`.
      tags: [classified]
      x-access: public
      parameters:
        - $ref: '#/components/parameters/SearchText'
        - $ref: '#/components/parameters/CityFilter'
        - {name: category, in: query, schema: {$ref: '#/components/schemas/ClassifiedCategory'}}
        - {name: condition, in: query, schema: {$ref: '#/components/schemas/ClassifiedCondition'}}
        - {name: free, in: query, schema: {type: boolean}}
        - name: currency
          in: query
          description: Selects the ads priced in this currency. Required with minPrice or maxPrice.
          schema: {$ref: '#/components/schemas/Currency'}
        - {name: minPrice, in: query, schema: {type: number, format: double, minimum: 0, maximum: 9999999999}}
        - {name: maxPrice, in: query, schema: {type: number, format: double, minimum: 0, maximum: 9999999999}}
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of ads.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClassifiedPage'
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: createClassified
      summary: Publish an ad. It needs contactPhone, contactEmail or both.
      tags: [classified]
      x-access: member
      x-rate-limit: post
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ClassifiedInput'
      responses:
        '201':
          description: The new ad.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Classified'
        default:
          $ref: '#/components/responses/Error'
  /classifieds/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getClassified
      summary: Read an ad with its description and contact details.
      tags: [classified]
      x-access: public
      responses:
        '200':
          description: The ad.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Classified'
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updateClassified
      summary: Edit an ad, mark it sold or relist it.
      tags: [classified]
      x-access: member
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ClassifiedPatch'
      responses:
        '200':
          description: The updated ad.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Classified'
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deleteClassified
      summary: Delete an ad.
      tags: [classified]
      x-access: account
      responses:
        '204':
          description: Deleted.
        default:
          $ref: '#/components/responses/Error'
  /events:
    get:
      operationId: listEvents
      summary: List the events that have not ended, by start time.
      description: A cancelled event is listed only for its organizer and for those going.
      tags: [event]
      x-access: public
      parameters:
        - $ref: '#/components/parameters/SearchText'
        - $ref: '#/components/parameters/CityFilter'
        - $ref: '#/components/parameters/Lat'
        - $ref: '#/components/parameters/Lng'
        - $ref: '#/components/parameters/RadiusKm'
        - $ref: '#/components/parameters/Bounds'
        - $ref: '#/components/parameters/EventEndsAfter'
        - $ref: '#/components/parameters/EventStartsBefore'
        - $ref: '#/components/parameters/EventGoingFilter'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of events.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EventPage'
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: createEvent
      summary: Publish an event.
      tags: [event]
      x-access: member
      x-rate-limit: post
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EventInput'
      responses:
        '201':
          description: The event.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Event'
        default:
          $ref: '#/components/responses/Error'
  /events/map:
    get:
      operationId: getEventMap
      summary: Read the pins and clusters of the events that match the list's filters.
      tags: [event]
      x-access: public
      parameters:
        - $ref: '#/components/parameters/SearchText'
        - $ref: '#/components/parameters/CityFilter'
        - $ref: '#/components/parameters/Lat'
        - $ref: '#/components/parameters/Lng'
        - $ref: '#/components/parameters/RadiusKm'
        - $ref: '#/components/parameters/Bounds'
        - $ref: '#/components/parameters/EventEndsAfter'
        - $ref: '#/components/parameters/EventStartsBefore'
        - $ref: '#/components/parameters/EventGoingFilter'
      responses:
        '200':
          description: The markers.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MapMarkers'
        default:
          $ref: '#/components/responses/Error'
  /events/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getEvent
      summary: Read an event, including one that has ended or was cancelled.
      tags: [event]
      x-access: public
      responses:
        '200':
          description: The event.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Event'
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updateEvent
      summary: Edit, cancel or reinstate one's own event.
      tags: [event]
      x-access: member
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EventPatch'
      responses:
        '200':
          description: The updated event.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Event'
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deleteEvent
      summary: Delete one's own event.
      tags: [event]
      x-access: account
      responses:
        '204':
          description: Deleted.
        default:
          $ref: '#/components/responses/Error'
  /events/{id}/going:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: addAttendance
      summary: Mark the viewer as going.
      description: Returns 409 `event_cancelled` or `event_ended`.
      tags: [event]
      x-access: member
      responses:
        '204':
          description: The viewer is going.
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: removeAttendance
      summary: Mark the viewer as not going.
      tags: [event]
      x-access: account
      responses:
        '204':
          description: The viewer is not going.
        default:
          $ref: '#/components/responses/Error'
  /geocode:
    get:
      operationId: geocodeAddress
      summary: Find an address, corner, street, neighborhood or town in Uruguay.
      tags: [geocoding]
      x-access: public
      parameters:
        - {name: q, in: query, required: true, schema: {type: string, maxLength: 300}}
        - name: city
          in: query
          description: The city to prefer when `q` names no town. It excludes nothing.
          schema: {$ref: '#/components/schemas/City'}
        - name: precision
          in: query
          description: Return only results of this precision.
          schema: {$ref: '#/components/schemas/GeocodePrecision'}
      responses:
        '200':
          description: At most 5 results, best first. None if the address is unknown.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GeocodeResultList'
        default:
          $ref: '#/components/responses/Error'
  /guides:
    get:
      operationId: listGuides
      summary: List whole guides, oldest first, which is their order within a checklist phase.
      tags: [guide]
      x-access: public
      parameters:
        - {name: topic, in: query, schema: {$ref: '#/components/schemas/Topic'}}
        - name: status
          in: query
          description: Defaults to published. Drafts are listed for moderators only.
          schema: {$ref: '#/components/schemas/GuideInputStatus'}
        - $ref: '#/components/parameters/SearchText'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of guides.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GuidePage'
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: createGuide
      summary: Publish a guide or save it as a draft.
      tags: [guide]
      x-access: moderator
      x-rate-limit: post
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GuideInput'
      responses:
        '201':
          description: The new guide.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Guide'
        default:
          $ref: '#/components/responses/Error'
  /guides/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getGuide
      summary: Read a guide.
      tags: [guide]
      x-access: public
      responses:
        '200':
          description: The guide.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Guide'
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updateGuide
      summary: Edit or publish a guide, or return it to draft.
      tags: [guide]
      x-access: moderator
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GuidePatch'
      responses:
        '200':
          description: The updated guide.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Guide'
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deleteGuide
      summary: Delete a guide and every member's progress in it.
      tags: [guide]
      x-access: moderator
      responses:
        '204':
          description: Deleted.
        default:
          $ref: '#/components/responses/Error'
  /guides/{id}/reviewed:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: markGuideReviewed
      summary: Set lastReviewedAt to the current time.
      tags: [guide]
      x-access: moderator
      responses:
        '204':
          description: Marked.
        default:
          $ref: '#/components/responses/Error'
  /me/checklist:
    get:
      operationId: getChecklistProgress
      summary: Read the steps that the signed-in user has completed.
      tags: [guide]
      x-access: account
      responses:
        '200':
          description: The progress.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChecklistProgress'
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updateChecklistProgress
      summary: Complete or reopen steps. Other steps keep their state, and unknown IDs are ignored.
      tags: [guide]
      x-access: account
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ChecklistProgressPatch'
      responses:
        '200':
          description: The merged progress.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChecklistProgress'
        default:
          $ref: '#/components/responses/Error'
  /home:
    get:
      operationId: getHome
      summary: Read the content of the Home screen, in at most 8 KB compressed.
      tags: [home]
      x-access: public
      parameters:
        - $ref: '#/components/parameters/CityFilter'
        - $ref: '#/components/parameters/Lat'
        - $ref: '#/components/parameters/Lng'
      responses:
        '200':
          description: The content.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Home'
        default:
          $ref: '#/components/responses/Error'
  /operator:
    get:
      operationId: getOperator
      summary: Read who runs this server and how to contact them.
      tags: [legal]
      x-access: public
      responses:
        '200':
          description: The operator.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Operator'
        default:
          $ref: '#/components/responses/Error'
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
        - {name: sort, in: query, schema: {$ref: '#/components/schemas/ListingSort'}}
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of listings, without their descriptions and contact details.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ListingPage'
        default:
          $ref: '#/components/responses/Error'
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
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ListingInput'
      responses:
        '201':
          description: The listing.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Listing'
        default:
          $ref: '#/components/responses/Error'
  /listings/count:
    get:
      operationId: countListings
      summary: Count the active listings that match, up to 1,000.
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
      responses:
        '200':
          description: The counts.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ListingCount'
        default:
          $ref: '#/components/responses/Error'
  /listings/map:
    get:
      operationId: getListingMarkers
      summary: Read the active listings that match as pins and clusters.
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
      responses:
        '200':
          description: The markers.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MapMarkers'
        default:
          $ref: '#/components/responses/Error'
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
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Listing'
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updateListing
      summary: Edit, publish or relist a listing, or mark it rented or sold.
      tags: [listing]
      x-access: member
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ListingInput'
      responses:
        '200':
          description: The updated listing.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Listing'
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deleteListing
      summary: Delete a listing.
      tags: [listing]
      x-access: account
      responses:
        '204':
          description: Deleted.
        default:
          $ref: '#/components/responses/Error'
  /reports:
    post:
      operationId: createReport
      summary: Report a post or a member. Repeating a report returns the first one.
      tags: [moderation]
      x-access: member
      x-rate-limit: report
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReportInput'
      responses:
        '201':
          description: The report.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Report'
        default:
          $ref: '#/components/responses/Error'
  /moderation/queue:
    get:
      operationId: listModerationQueue
      summary: List auto-hidden items, other reported items and pending providers, each oldest first.
      tags: [moderation]
      x-access: moderator
      parameters:
        - {name: kind, in: query, schema: {$ref: '#/components/schemas/ModerationQueueKind'}}
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of items.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ModerationItemPage'
        default:
          $ref: '#/components/responses/Error'
  /moderation/hidden:
    get:
      operationId: listHiddenPosts
      summary: List hidden posts, most recently hidden first.
      tags: [moderation]
      x-access: moderator
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of items.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ModerationItemPage'
        default:
          $ref: '#/components/responses/Error'
  /moderation/banned:
    get:
      operationId: listBannedMembers
      summary: List banned members, newest account first.
      tags: [moderation]
      x-access: moderator
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of items.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ModerationItemPage'
        default:
          $ref: '#/components/responses/Error'
  /moderation/log:
    get:
      operationId: listModerationLog
      summary: List the moderators' actions, newest first.
      tags: [moderation]
      x-access: moderator
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of entries.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ModerationLogPage'
        default:
          $ref: '#/components/responses/Error'
  /moderation/actions:
    post:
      operationId: applyModerationAction
      summary: Act on a post or, for ban and unban, on a member.
      tags: [moderation]
      x-access: moderator
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ModerationActionInput'
      responses:
        '200':
          description: The outcome.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ModerationActionResult'
        default:
          $ref: '#/components/responses/Error'
  /me/blocks:
    get:
      operationId: listBlockedMembers
      summary: List the members whom the viewer blocked, most recent first.
      tags: [moderation]
      x-access: account
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of members.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BlockedMemberPage'
        default:
          $ref: '#/components/responses/Error'
  /me/blocks/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: blockMember
      summary: Stop seeing a member's posts.
      tags: [moderation]
      x-access: account
      responses:
        '204':
          description: Blocked.
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: unblockMember
      summary: Undo a block.
      tags: [moderation]
      x-access: account
      responses:
        '204':
          description: Not blocked.
        default:
          $ref: '#/components/responses/Error'
  /news:
    get:
      operationId: listNews
      summary: List news, newest first. Items with no city match every city.
      tags: [news]
      x-access: public
      parameters:
        - $ref: '#/components/parameters/CityFilter'
        - $ref: '#/components/parameters/SearchText'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of news.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NewsPage'
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: createNewsItem
      summary: Publish a news item.
      tags: [news]
      x-access: moderator
      x-rate-limit: post
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewsInput'
      responses:
        '201':
          description: The published item.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NewsItem'
        default:
          $ref: '#/components/responses/Error'
  /news/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getNewsItem
      summary: Read a news item.
      tags: [news]
      x-access: public
      responses:
        '200':
          description: The item.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NewsItem'
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updateNewsItem
      summary: Edit a news item. Its publication date stays.
      tags: [news]
      x-access: moderator
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewsPatch'
      responses:
        '200':
          description: The updated item.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NewsItem'
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deleteNewsItem
      summary: Delete a news item.
      tags: [news]
      x-access: moderator
      responses:
        '204':
          description: Deleted.
        default:
          $ref: '#/components/responses/Error'
  /me/notifications:
    get:
      operationId: listNotifications
      summary: List the viewer's notifications, newest first.
      tags: [notification]
      x-access: account
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of notifications.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationPage'
        default:
          $ref: '#/components/responses/Error'
  /me/notifications/count:
    get:
      operationId: countNotifications
      summary: Count the viewer's unread notifications, up to 100.
      tags: [notification]
      x-access: account
      responses:
        '200':
          description: The unread count.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationCount'
        default:
          $ref: '#/components/responses/Error'
  /me/notifications/read:
    put:
      operationId: markAllNotificationsRead
      summary: Mark every notification as read.
      tags: [notification]
      x-access: account
      responses:
        '200':
          description: The unread count.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationCount'
        default:
          $ref: '#/components/responses/Error'
  /me/notifications/{id}/read:
    put:
      operationId: markNotificationRead
      summary: Mark one notification as read.
      tags: [notification]
      x-access: account
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The unread count.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationCount'
        default:
          $ref: '#/components/responses/Error'
  /me/notification-settings:
    get:
      operationId: getNotificationSettings
      summary: Read the viewer's notification settings.
      tags: [notification]
      x-access: account
      responses:
        '200':
          description: The settings.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationSettings'
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updateNotificationSettings
      summary: Change notification settings. Mail needs a confirmed address.
      tags: [notification]
      x-access: account
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NotificationSettingsPatch'
      responses:
        '200':
          description: The settings.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationSettings'
        default:
          $ref: '#/components/responses/Error'
  /photos:
    post:
      operationId: uploadPhoto
      summary: Upload a JPEG or a PNG of at most 5 MB. It is removed after 24 hours unless a post uses its key.
      tags: [photo]
      x-access: member
      x-rate-limit: upload
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file:
                  type: string
                  format: binary
      responses:
        '201':
          description: The stored photo.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PhotoUpload'
        default:
          $ref: '#/components/responses/Error'
  /photos/{key}:
    get:
      operationId: getPhoto
      summary: Read a photo of a post that the caller may open, or an unattached upload of the caller's.
      tags: [photo]
      x-access: public
      parameters:
        - {name: key, in: path, required: true, schema: {$ref: '#/components/schemas/PhotoKey'}}
        - name: width
          in: query
          description: Selects the smallest stored size (320, 640 or 1600) that is at least this wide, or else the largest.
          schema: {type: integer, minimum: 1, maximum: 10000}
      responses:
        '200':
          description: The photo.
          headers:
            Cache-Control:
              required: true
              schema:
                type: string
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
        default:
          $ref: '#/components/responses/Error'
  /providers:
    get:
      operationId: listProviders
      summary: List the approved providers.
      tags: [provider]
      x-access: public
      parameters:
        - $ref: '#/components/parameters/SearchText'
        - $ref: '#/components/parameters/CityFilter'
        - $ref: '#/components/parameters/ProviderCategoryFilter'
        - $ref: '#/components/parameters/ProviderTrustedFilter'
        - $ref: '#/components/parameters/ProviderLanguageFilter'
        - $ref: '#/components/parameters/Lat'
        - $ref: '#/components/parameters/Lng'
        - $ref: '#/components/parameters/RadiusKm'
        - $ref: '#/components/parameters/Bounds'
        - {name: sort, in: query, schema: {$ref: '#/components/schemas/ProviderSort'}}
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of providers.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProviderPage'
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: createProvider
      summary: Submit a provider. It is pending until a moderator approves it.
      tags: [provider]
      x-access: member
      x-rate-limit: post
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProviderInput'
      responses:
        '201':
          description: The pending provider.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Provider'
        default:
          $ref: '#/components/responses/Error'
  /providers/map:
    get:
      operationId: getProviderMap
      summary: Read the pins and clusters of the providers that match the list's filters.
      tags: [provider]
      x-access: public
      parameters:
        - $ref: '#/components/parameters/SearchText'
        - $ref: '#/components/parameters/CityFilter'
        - $ref: '#/components/parameters/ProviderCategoryFilter'
        - $ref: '#/components/parameters/ProviderTrustedFilter'
        - $ref: '#/components/parameters/ProviderLanguageFilter'
        - $ref: '#/components/parameters/Lat'
        - $ref: '#/components/parameters/Lng'
        - $ref: '#/components/parameters/RadiusKm'
        - $ref: '#/components/parameters/Bounds'
      responses:
        '200':
          description: The markers.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MapMarkers'
        default:
          $ref: '#/components/responses/Error'
  /providers/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getProvider
      summary: Read a provider, with the viewer's own review.
      tags: [provider]
      x-access: public
      responses:
        '200':
          description: The provider.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Provider'
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updateProvider
      summary: Edit a provider that one submitted.
      description: >-
        A change to the name, phone, website or address, including its city and pin, removes `trusted` and makes the provider pending again.
      tags: [provider]
      x-access: member
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProviderPatch'
      responses:
        '200':
          description: The updated provider.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Provider'
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deleteProvider
      summary: Delete a provider that one submitted, with its reviews.
      tags: [provider]
      x-access: account
      responses:
        '204':
          description: Deleted.
        default:
          $ref: '#/components/responses/Error'
  /providers/{id}/reviews:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listReviews
      summary: List a provider's reviews, newest first.
      tags: [provider]
      x-access: public
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of reviews.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReviewPage'
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: createReview
      summary: Review a provider.
      description: Returns 409 `already_reviewed` for a second review and 403 `own_provider` to the submitter.
      tags: [provider]
      x-access: member
      x-rate-limit: post
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReviewInput'
      responses:
        '201':
          description: The review.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Review'
        default:
          $ref: '#/components/responses/Error'
  /reviews/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    patch:
      operationId: updateReview
      summary: Edit one's own review.
      tags: [provider]
      x-access: member
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReviewPatch'
      responses:
        '200':
          description: The updated review.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Review'
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deleteReview
      summary: Delete one's own review.
      tags: [provider]
      x-access: account
      responses:
        '204':
          description: Deleted.
        default:
          $ref: '#/components/responses/Error'
  /questions:
    get:
      operationId: listQuestions
      summary: List public questions, newest first, or best match first with `q`.
      tags: [question]
      x-access: public
      parameters:
        - {name: topic, in: query, schema: {$ref: '#/components/schemas/Topic'}}
        - {name: status, in: query, schema: {$ref: '#/components/schemas/PublicQuestionStatus'}}
        - name: unanswered
          in: query
          description: If true, only open questions that have no answer.
          schema: {type: boolean}
        - $ref: '#/components/parameters/CityFilter'
        - $ref: '#/components/parameters/SearchText'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of questions.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/QuestionPage'
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: createQuestion
      summary: Ask a question.
      tags: [question]
      x-access: member
      x-rate-limit: post
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/QuestionInput'
      responses:
        '201':
          description: The question.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Question'
        default:
          $ref: '#/components/responses/Error'
  /questions/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getQuestion
      summary: Read a question.
      tags: [question]
      x-access: public
      responses:
        '200':
          description: The question.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Question'
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updateQuestion
      summary: Edit one's own question. A closed question stays closed.
      tags: [question]
      x-access: member
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/QuestionPatch'
      responses:
        '200':
          description: The question.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Question'
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deleteQuestion
      summary: Delete one's own question and its answers.
      tags: [question]
      x-access: account
      responses:
        '204':
          description: Deleted.
        default:
          $ref: '#/components/responses/Error'
  /questions/{id}/accepted-answer:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: acceptAnswer
      summary: Accept an answer to one's own question, in place of any accepted before.
      tags: [question]
      x-access: member
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AcceptedAnswerInput'
      responses:
        '200':
          description: The question.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Question'
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: clearAcceptedAnswer
      summary: Leave one's own question with no accepted answer.
      tags: [question]
      x-access: member
      responses:
        '204':
          description: Cleared.
        default:
          $ref: '#/components/responses/Error'
  /questions/{id}/answers:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listAnswers
      summary: List a question's answers, the accepted one first, then by upvotes, then oldest first.
      tags: [question]
      x-access: public
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of answers.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AnswerPage'
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: createAnswer
      summary: Answer a question. A closed question is a 409 with the code `question_closed`.
      tags: [question]
      x-access: member
      x-rate-limit: post
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AnswerInput'
      responses:
        '201':
          description: The answer.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Answer'
        default:
          $ref: '#/components/responses/Error'
  /answers/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getAnswer
      summary: Read an answer.
      tags: [question]
      x-access: public
      responses:
        '200':
          description: The answer.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Answer'
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updateAnswer
      summary: Edit one's own answer.
      tags: [question]
      x-access: member
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AnswerInput'
      responses:
        '200':
          description: The answer.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Answer'
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deleteAnswer
      summary: Delete one's own answer.
      tags: [question]
      x-access: account
      responses:
        '204':
          description: Deleted.
        default:
          $ref: '#/components/responses/Error'
  /answers/{id}/upvote:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: addUpvote
      summary: Upvote an answer. One's own is a 403 with the code `own_answer`.
      tags: [question]
      x-access: member
      responses:
        '200':
          description: The answer.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Answer'
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: removeUpvote
      summary: Remove one's upvote.
      tags: [question]
      x-access: member
      responses:
        '204':
          description: Removed.
        default:
          $ref: '#/components/responses/Error'
  /me/answer-counts:
    get:
      operationId: getAnswerCounts
      summary: Count the viewer's public answers.
      tags: [question]
      x-access: account
      responses:
        '200':
          description: The counts.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AnswerCounts'
        default:
          $ref: '#/components/responses/Error'
  /ws:
    get:
      operationId: openSocket
      summary: Open the WebSocket for live updates.
      description: |
        Each text frame holds one JSON value: a `SocketRequest` from the client, a `SocketMessage`
        from the server. Any Origin may connect. Events are not replayed, so a client refetches a
        thread after each `subscribed` reply. The server closes the socket with status 1013 whenever
        it may have missed an event.
      tags: [transport]
      x-access: public
      responses:
        '101':
          description: The connection is now a WebSocket.
        '426':
          description: The request is not a WebSocket handshake.
        default:
          $ref: '#/components/responses/Error'
  /me/posts:
    get:
      operationId: listMyPosts
      summary: List the caller's posts in any status, newest first. Answers and reviews are listed only when `type` names them.
      tags: [saved]
      x-access: account
      parameters:
        - {name: type, in: query, schema: {$ref: '#/components/schemas/PostType'}}
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of posts.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PostSummaryPage'
        default:
          $ref: '#/components/responses/Error'
  /me/saved:
    get:
      operationId: listSavedPosts
      summary: List the saved posts that are still public, most recently saved first.
      tags: [saved]
      x-access: account
      parameters:
        - {name: type, in: query, schema: {$ref: '#/components/schemas/PostType'}}
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of posts.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PostSummaryPage'
        default:
          $ref: '#/components/responses/Error'
  /me/saved/ids:
    get:
      operationId: listSavedIds
      summary: List the IDs of all the posts that listSavedPosts returns.
      tags: [saved]
      x-access: account
      responses:
        '200':
          description: The IDs, in no particular order.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SavedIds'
        default:
          $ref: '#/components/responses/Error'
  /me/saved/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: savePost
      summary: Save a post. An account holds at most 2,000.
      tags: [saved]
      x-access: account
      responses:
        '204':
          description: Saved.
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: unsavePost
      summary: Remove a post from the saved ones.
      tags: [saved]
      x-access: account
      responses:
        '204':
          description: Not saved.
        default:
          $ref: '#/components/responses/Error'
  /search:
    get:
      operationId: searchPosts
      summary: Search the public posts of every section.
      description: >-
        Items are grouped by type, best section first and best match first. `limit` applies to each type. To page through a section, request that type alone.
      tags: [search]
      x-access: public
      parameters:
        - $ref: '#/components/parameters/SearchText'
        - name: type
          in: query
          description: The sections to search. The default is all of them.
          schema: {type: array, maxItems: 7, items: {$ref: '#/components/schemas/SearchType'}}
        - $ref: '#/components/parameters/CityFilter'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: The matches.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SearchPage'
        default:
          $ref: '#/components/responses/Error'
