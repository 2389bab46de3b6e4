components:
  schemas:
    Phone:
      description: >-
        Accepted in any common format; a number without a country code is Uruguayan. Returned in
        E.164, except that short and 0800 numbers have no country code.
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
