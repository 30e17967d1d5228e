openapi: 3.0.3
info:
  title: Cabas API
  version: 1.0.0
paths:
  /account:
    get:
      operationId: accountRetrieve
      tags:
      - account
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
components:
  schemas:
    Error:
      type: object
      required:
      - code
      - message
      properties:
        code:
          type: string
        message:
          type: string
          description: Text for the user, per Accept-Language.
        fieldErrors:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
    User:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        role:
          enum:
          - deliverer
          - retailer_staff
          - agent
          type: string
        status:
          enum:
          - pending_phone
          - active
          - suspended
          - deleted
          type: string
        suspensionReason:
          type: string
          maxLength: 500
        email:
          type: string
          format: email
          maxLength: 254
        phone:
          type: string
          default: ''
          maxLength: 16
        firstName:
          type: string
          maxLength: 50
        birthDate:
          type: string
          format: date
          nullable: true
        hasCar:
          type: boolean
        fuelCostCentsPerKm:
          type: integer
          maximum: 32767
          minimum: 0
        language:
          enum:
          - en
          - fr
          type: string
        referralCode:
          type: string
          maxLength: 8
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - birthDate
      - createdAt
      - email
      - firstName
      - fuelCostCentsPerKm
      - hasCar
      - id
      - language
      - phone
      - referralCode
      - role
      - status
      - suspensionReason
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
