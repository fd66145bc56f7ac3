openapi: 3.1.0
info:
  title: Linkside API
  version: 1.0.0
paths:
  /admin/members:
    get:
      operationId: adminMembersList
      description: Restricted to league admins.
      tags:
      - admin
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/AdminMember'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: adminMembersCreate
      description: Restricted to league admins.
      tags:
      - admin
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AdminMemberCreateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AdminMember'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /admin/members/{memberId}:
    patch:
      operationId: adminMembersPartialUpdate
      description: Restricted to league admins.
      parameters:
      - in: path
        name: memberId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - admin
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedAdminMemberUpdateRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AdminMember'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /admin/members/import:
    post:
      operationId: adminMembersImportCreate
      description: Restricted to league admins.
      tags:
      - admin
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RosterImportRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RosterImport'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /admin/rounds:
    post:
      operationId: adminRoundsCreate
      description: Restricted to league admins.
      tags:
      - admin
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RoundInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Round'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /admin/rounds/{roundId}:
    patch:
      operationId: adminRoundsPartialUpdate
      description: Restricted to league admins.
      parameters:
      - in: path
        name: roundId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - admin
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedRoundInputRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Round'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /admin/rounds/{roundId}/attendance:
    get:
      operationId: adminRoundsAttendanceRetrieve
      description: Restricted to league admins.
      parameters:
      - in: path
        name: roundId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - admin
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Attendance'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    put:
      operationId: adminRoundsAttendanceUpdate
      description: Restricted to league admins.
      parameters:
      - in: path
        name: roundId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - admin
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AttendanceRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Attendance'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /admin/rounds/{roundId}/cancel:
    post:
      operationId: adminRoundsCancelCreate
      description: Restricted to league admins.
      parameters:
      - in: path
        name: roundId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - admin
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Round'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /admin/rounds/{roundId}/pairings:
    put:
      operationId: adminRoundsPairingsUpdate
      description: Restricted to league admins.
      parameters:
      - in: path
        name: roundId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - admin
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PairingsRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Round'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /admin/rounds/{roundId}/pairings/history:
    get:
      operationId: adminRoundsPairingsHistoryList
      description: Restricted to league admins.
      parameters:
      - in: path
        name: roundId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - admin
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/PairHistory'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /admin/rounds/{roundId}/pairings/suggest:
    post:
      operationId: adminRoundsPairingsSuggestCreate
      description: Restricted to league admins.
      parameters:
      - in: path
        name: roundId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - admin
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SuggestionInputRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Suggestion'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /admin/rounds/{roundId}/rsvps:
    get:
      operationId: adminRoundsRsvpsList
      description: Restricted to league admins.
      parameters:
      - in: path
        name: roundId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - admin
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/MemberRsvp'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /admin/rounds/{roundId}/rsvps/{memberId}:
    put:
      operationId: adminRoundsRsvpsUpdate
      description: Restricted to league admins.
      parameters:
      - in: path
        name: memberId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: roundId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - admin
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RsvpRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Round'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /admin/rounds/series:
    post:
      operationId: adminRoundsSeriesCreate
      description: Restricted to league admins.
      tags:
      - admin
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RoundSeriesRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Round'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /auth/code:
    post:
      operationId: authCodeCreate
      description: Base class of the routes that need no token.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SendCodeRequest'
        required: true
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /auth/sign-out:
    post:
      operationId: authSignOutCreate
      tags:
      - auth
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /auth/verify:
    post:
      operationId: authVerifyCreate
      description: Base class of the routes that need no token.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerifyCodeRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /board:
    get:
      operationId: boardList
      parameters:
      - in: query
        name: metric
        schema:
          enum:
          - referrals
          - rounds
          type: string
          default: referrals
          minLength: 1
      - in: query
        name: period
        schema:
          enum:
          - season
          - all
          type: string
          default: season
          minLength: 1
      tags:
      - board
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/RankingRow'
          description: ''
        default:
          $ref: '#/components/responses/Error'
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
  /me/device:
    put:
      operationId: meDeviceUpdate
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeviceRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: meDeviceDestroy
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /me/photo:
    post:
      operationId: mePhotoCreate
      tags:
      - me
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/PhotoUploadRequest'
        required: true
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
    delete:
      operationId: mePhotoDestroy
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
  /members:
    get:
      operationId: membersList
      tags:
      - members
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/DirectoryEntry'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /referrals:
    get:
      operationId: referralsList
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 200
        description: The `cursor` parameter of a page's `next` URL.
      - in: query
        name: direction
        schema:
          enum:
          - given
          - received
          type: string
          default: received
          minLength: 1
      tags:
      - referrals
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReferralPage'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: referralsCreate
      tags:
      - referrals
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReferralCreateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Referral'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Referral'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /referrals/{referralId}:
    patch:
      operationId: referralsPartialUpdate
      parameters:
      - in: path
        name: referralId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - referrals
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedReferralUpdateRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Referral'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: referralsDestroy
      parameters:
      - in: path
        name: referralId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - referrals
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /referrals/{referralId}/confirm:
    post:
      operationId: referralsConfirmCreate
      parameters:
      - in: path
        name: referralId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - referrals
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Referral'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /referrals/{referralId}/decline:
    post:
      operationId: referralsDeclineCreate
      parameters:
      - in: path
        name: referralId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - referrals
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Referral'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /rounds:
    get:
      operationId: roundsList
      tags:
      - rounds
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Round'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /rounds/{roundId}:
    get:
      operationId: roundsRetrieve
      parameters:
      - in: path
        name: roundId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - rounds
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Round'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /rounds/{roundId}/rsvp:
    put:
      operationId: roundsRsvpUpdate
      parameters:
      - in: path
        name: roundId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - rounds
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RsvpRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Round'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /rounds/{roundId}/talking-points:
    post:
      operationId: roundsTalkingPointsCreate
      parameters:
      - in: path
        name: roundId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - rounds
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TalkingPointsOptionsRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TalkingPoints'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /rounds/past:
    get:
      operationId: roundsPastRetrieve
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
      tags:
      - rounds
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RoundPage'
          description: ''
        default:
          $ref: '#/components/responses/Error'
components:
  schemas:
    AdminMember:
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
        smsGatewayDomain:
          type: string
          maxLength: 253
        lastSignInAt:
          type:
          - string
          - 'null'
          format: date-time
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
      - smsGatewayDomain
      - lastSignInAt
    AdminMemberCreateRequest:
      type: object
      properties:
        phone:
          type: string
          minLength: 1
        name:
          type:
          - string
          - 'null'
          maxLength: 100
        industry:
          $ref: '#/components/schemas/Industry'
        smsGatewayDomain:
          type:
          - string
          - 'null'
          maxLength: 253
      required:
      - phone
    Attendance:
      type: object
      properties:
        playedMemberIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 5000
      required:
      - playedMemberIds
    AttendanceRequest:
      type: object
      properties:
        playedMemberIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 5000
      required:
      - playedMemberIds
    DeviceRequest:
      type: object
      properties:
        deviceToken:
          type: string
          minLength: 1
          maxLength: 255
      required:
      - deviceToken
    DirectoryEntry:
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
          type:
          - string
          - 'null'
          description: E.164. Null unless shared.
        roundsPlayedCount:
          type: integer
        referralsGivenCount:
          type: integer
          description: Confirmed referrals only.
        referralsReceivedCount:
          type: integer
          description: Confirmed referrals only.
        sharedRoundCount:
          type: integer
          description: Rounds played in one group with the signed-in member.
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
      - roundsPlayedCount
      - referralsGivenCount
      - referralsReceivedCount
      - sharedRoundCount
    Group:
      type: object
      properties:
        number:
          type: integer
        startTime:
          type:
          - string
          - 'null'
          format: date-time
        members:
          type: array
          items:
            $ref: '#/components/schemas/MemberSummary'
      required:
      - number
      - startTime
      - members
    GroupInputRequest:
      type: object
      properties:
        memberIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 4
          minItems: 1
        startTime:
          type:
          - string
          - 'null'
          format: date-time
      required:
      - memberIds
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
    MemberRsvp:
      type: object
      properties:
        member:
          $ref: '#/components/schemas/MemberSummary'
        response:
          oneOf:
          - $ref: '#/components/schemas/RsvpResponse'
          - $ref: '#/components/schemas/Null'
      required:
      - member
      - response
    MemberStatus:
      enum:
      - active
      - inactive
      type: string
    MemberSummary:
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
      required:
      - id
      - name
      - company
      - title
      - industry
      - status
      - photoUrl
    'Null':
      type: 'null'
    PairHistory:
      type: object
      properties:
        memberIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 2
          minItems: 2
        sharedRoundCount:
          type: integer
      required:
      - memberIds
      - sharedRoundCount
    PairingsRequest:
      type: object
      properties:
        pairingsVersion:
          type: integer
          maximum: 2147483647
          minimum: 0
        groups:
          type: array
          items:
            $ref: '#/components/schemas/GroupInputRequest'
          maxItems: 1250
          minItems: 1
      required:
      - groups
      - pairingsVersion
    PartnerTalkingPoints:
      type: object
      properties:
        member:
          $ref: '#/components/schemas/MemberSummary'
        bullets:
          type: array
          items:
            type: string
          description: 3 to 5, or none when there is too little data.
      required:
      - member
      - bullets
    PatchedAdminMemberUpdateRequest:
      type: object
      properties:
        phone:
          type: string
          minLength: 1
        name:
          type:
          - string
          - 'null'
          maxLength: 100
        industry:
          $ref: '#/components/schemas/Industry'
        smsGatewayDomain:
          type:
          - string
          - 'null'
          maxLength: 253
        status:
          $ref: '#/components/schemas/MemberStatus'
        isAdmin:
          type: boolean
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
    PatchedReferralUpdateRequest:
      type: object
      properties:
        receiverId:
          type: string
          format: uuid
        contactDescription:
          type: string
          minLength: 1
          maxLength: 200
        note:
          type:
          - string
          - 'null'
          maxLength: 500
        estValueUsd:
          type:
          - integer
          - 'null'
          maximum: 100000000
          minimum: 0
        referredOn:
          type: string
          format: date
          description: Today's league date if omitted from a new referral.
    PatchedRoundInputRequest:
      type: object
      properties:
        courseName:
          type: string
          minLength: 1
          maxLength: 100
        courseAddress:
          type:
          - string
          - 'null'
          maxLength: 200
        teeTime:
          type: string
          format: date-time
        format:
          $ref: '#/components/schemas/RoundFormat'
        formatNote:
          type:
          - string
          - 'null'
          maxLength: 100
        rsvpDeadline:
          type: string
          format: date-time
        notes:
          type:
          - string
          - 'null'
          maxLength: 1000
    PhotoUploadRequest:
      type: object
      properties:
        photo:
          type: string
          format: binary
          description: A JPEG, PNG or WebP image of at most 5 MB.
      required:
      - photo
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
    RankingRow:
      type: object
      properties:
        rank:
          type: integer
          description: 'Ties share a rank and the next skips: 1, 1, 3.'
        count:
          type: integer
        member:
          $ref: '#/components/schemas/MemberSummary'
      required:
      - rank
      - count
      - member
    Referral:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        giver:
          $ref: '#/components/schemas/MemberSummary'
        receiver:
          $ref: '#/components/schemas/MemberSummary'
        contactDescription:
          type: string
          maxLength: 200
        note:
          type: string
          maxLength: 500
        estValueUsd:
          type:
          - integer
          - 'null'
          maximum: 2147483647
          minimum: 0
        referredOn:
          type: string
          format: date
        status:
          $ref: '#/components/schemas/ReferralStatus'
        respondedAt:
          type:
          - string
          - 'null'
          format: date-time
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - id
      - giver
      - receiver
      - contactDescription
      - note
      - estValueUsd
      - referredOn
      - status
      - respondedAt
      - createdAt
    ReferralCreateRequest:
      type: object
      properties:
        receiverId:
          type: string
          format: uuid
        contactDescription:
          type: string
          minLength: 1
          maxLength: 200
        note:
          type:
          - string
          - 'null'
          maxLength: 500
        estValueUsd:
          type:
          - integer
          - 'null'
          maximum: 100000000
          minimum: 0
        referredOn:
          type: string
          format: date
          description: Today's league date if omitted from a new referral.
        id:
          type: string
          format: uuid
          description: Generated by the client, so that a retry is idempotent.
      required:
      - contactDescription
      - id
      - receiverId
    ReferralPage:
      type: object
      description: Subclasses add `results`.
      properties:
        next:
          type:
          - string
          - 'null'
          format: uri
        results:
          type: array
          items:
            $ref: '#/components/schemas/Referral'
        pendingCount:
          type: integer
          description: Pending referrals over all pages.
      required:
      - next
      - results
      - pendingCount
    ReferralStatus:
      enum:
      - pending
      - confirmed
      - declined
      type: string
    RosterImport:
      type: object
      properties:
        rows:
          type: array
          items:
            $ref: '#/components/schemas/RosterRow'
      required:
      - rows
    RosterImportRequest:
      type: object
      properties:
        rosterText:
          type: string
          minLength: 1
        dryRun:
          type: boolean
      required:
      - dryRun
      - rosterText
    RosterRow:
      type: object
      properties:
        lineNumber:
          type: integer
          description: The 1-based line of `rosterText`.
        phone:
          type: string
          description: E.164, or the pasted text if it is not a number.
        name:
          type: string
        company:
          type: string
        title:
          type: string
        industry:
          $ref: '#/components/schemas/Industry'
        status:
          $ref: '#/components/schemas/RosterRowStatus'
        message:
          type: string
          description: Why the row is skipped, a remark, or blank.
      required:
      - lineNumber
      - phone
      - name
      - company
      - title
      - industry
      - status
      - message
    RosterRowStatus:
      enum:
      - valid
      - duplicate
      - invalid
      type: string
    Round:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        date:
          type: string
          format: date
        courseName:
          type: string
          maxLength: 100
        courseAddress:
          type: string
          maxLength: 200
        teeTime:
          type: string
          format: date-time
        format:
          $ref: '#/components/schemas/RoundFormat'
        formatNote:
          type: string
          maxLength: 100
        rsvpDeadline:
          type: string
          format: date-time
        notes:
          type: string
          maxLength: 1000
        status:
          $ref: '#/components/schemas/RoundStatus'
        seasonYear:
          type: integer
          maximum: 32767
          minimum: 0
        pairingsVersion:
          type: integer
          maximum: 2147483647
          minimum: 0
        myRsvp:
          oneOf:
          - $ref: '#/components/schemas/RsvpResponse'
          - $ref: '#/components/schemas/Null'
        inCount:
          type: integer
        outCount:
          type: integer
        noResponseCount:
          type: integer
          description: 0 once the round is completed.
        playedCount:
          type: integer
        hasPlayed:
          type: boolean
        groups:
          type: array
          items:
            $ref: '#/components/schemas/Group'
      required:
      - id
      - date
      - courseName
      - courseAddress
      - teeTime
      - format
      - formatNote
      - rsvpDeadline
      - notes
      - status
      - seasonYear
      - pairingsVersion
      - myRsvp
      - inCount
      - outCount
      - noResponseCount
      - playedCount
      - hasPlayed
      - groups
    RoundFormat:
      enum:
      - scramble
      - best_ball
      - stroke
      - stableford
      - other
      type: string
    RoundInputRequest:
      type: object
      properties:
        courseName:
          type: string
          minLength: 1
          maxLength: 100
        courseAddress:
          type:
          - string
          - 'null'
          maxLength: 200
        teeTime:
          type: string
          format: date-time
        format:
          $ref: '#/components/schemas/RoundFormat'
        formatNote:
          type:
          - string
          - 'null'
          maxLength: 100
        rsvpDeadline:
          type: string
          format: date-time
        notes:
          type:
          - string
          - 'null'
          maxLength: 1000
      required:
      - courseName
      - format
      - rsvpDeadline
      - teeTime
    RoundPage:
      type: object
      description: Subclasses add `results`.
      properties:
        next:
          type:
          - string
          - 'null'
          format: uri
        results:
          type: array
          items:
            $ref: '#/components/schemas/Round'
      required:
      - next
      - results
    RoundSeriesRequest:
      type: object
      properties:
        courseName:
          type: string
          minLength: 1
          maxLength: 100
        courseAddress:
          type:
          - string
          - 'null'
          maxLength: 200
        teeTime:
          type: string
          format: date-time
        format:
          $ref: '#/components/schemas/RoundFormat'
        formatNote:
          type:
          - string
          - 'null'
          maxLength: 100
        rsvpDeadline:
          type: string
          format: date-time
        notes:
          type:
          - string
          - 'null'
          maxLength: 1000
        weekCount:
          type: integer
          maximum: 52
          minimum: 2
      required:
      - courseName
      - format
      - rsvpDeadline
      - teeTime
      - weekCount
    RoundStatus:
      enum:
      - scheduled
      - pairings_posted
      - completed
      - cancelled
      type: string
    RsvpRequest:
      type: object
      properties:
        response:
          $ref: '#/components/schemas/RsvpResponse'
      required:
      - response
    RsvpResponse:
      enum:
      - in
      - out
      type: string
    SendCodeRequest:
      type: object
      properties:
        phone:
          type: string
          minLength: 1
      required:
      - phone
    Session:
      type: object
      properties:
        token:
          type: string
        member:
          $ref: '#/components/schemas/Profile'
      required:
      - token
      - member
    SuggestedGroup:
      type: object
      properties:
        memberIds:
          type: array
          items:
            type: string
            format: uuid
      required:
      - memberIds
    Suggestion:
      type: object
      properties:
        groups:
          type: array
          items:
            $ref: '#/components/schemas/SuggestedGroup'
      required:
      - groups
    SuggestionInputRequest:
      type: object
      properties:
        seed:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
          description: Random if omitted, so that asking again gives other groups.
    TalkingPoints:
      type: object
      properties:
        generatedAt:
          type: string
          format: date-time
        remainingRegenerationCount:
          type: integer
        partners:
          type: array
          items:
            $ref: '#/components/schemas/PartnerTalkingPoints'
      required:
      - generatedAt
      - remainingRegenerationCount
      - partners
    TalkingPointsOptionsRequest:
      type: object
      properties:
        regenerate:
          type: boolean
          default: false
    VerifyCodeRequest:
      type: object
      properties:
        phone:
          type: string
          minLength: 1
        code:
          type: string
          minLength: 1
      required:
      - code
      - phone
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
