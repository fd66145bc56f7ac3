openapi: 3.1.0
info:
  title: Linkside API
  version: 1.0.0
paths:
  /health:
    get:
      operationId: healthRetrieve
      description: Base class of the routes that need no token.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /league:
    get:
      operationId: leagueRetrieve
      tags:
      - league
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/League'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /me:
    get:
      operationId: meRetrieve
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: mePartialUpdate
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedProfileUpdateRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        default:
          $ref: '#/components/responses/Error'
components:
  schemas:
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
    Industry:
      enum:
      - accounting
      - architecture_engineering
      - automotive
      - banking
      - construction_trades
      - consulting
      - education
      - energy
      - financial_services
      - healthcare
      - hospitality
      - insurance
      - legal
      - manufacturing
      - marketing
      - nonprofit
      - real_estate
      - retail
      - technology
      - other
      type: string
    League:
      type: object
      properties:
        timeZone:
          type: string
        serverTime:
          type: string
          format: date-time
      required:
      - timeZone
      - serverTime
    MemberStatus:
      enum:
      - active
      - inactive
      type: string
    PatchedProfileUpdateRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 100
        company:
          type:
          - string
          - 'null'
          maxLength: 100
        title:
          type:
          - string
          - 'null'
          maxLength: 100
        industry:
          $ref: '#/components/schemas/Industry'
        bio:
          type:
          - string
          - 'null'
          maxLength: 500
        isPhoneShared:
          type: boolean
        notifyPairings:
          type: boolean
        notifyRsvp:
          type: boolean
        notifyReferrals:
          type: boolean
    Profile:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 100
        company:
          type: string
          maxLength: 100
        title:
          type: string
          maxLength: 100
        industry:
          $ref: '#/components/schemas/Industry'
        status:
          $ref: '#/components/schemas/MemberStatus'
        photoUrl:
          type:
          - string
          - 'null'
          format: uri
        bio:
          type: string
          maxLength: 500
        phone:
          type: string
          description: E.164
          maxLength: 16
        isAdmin:
          type: boolean
        isPhoneShared:
          type: boolean
        notifyPairings:
          type: boolean
        notifyRsvp:
          type: boolean
        notifyReferrals:
          type: boolean
        pushRegistered:
          type: boolean
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - id
      - name
      - company
      - title
      - industry
      - status
      - photoUrl
      - bio
      - phone
      - isAdmin
      - isPhoneShared
      - notifyPairings
      - notifyRsvp
      - notifyReferrals
      - pushRegistered
      - createdAt
    Error:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
          description: Text fit to display to the member.
        fieldErrors:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
      required:
      - code
      - message
      - fieldErrors
  securitySchemes:
    tokenAuth:
      type: http
      scheme: bearer
  responses:
    Error:
      description: The request failed.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
