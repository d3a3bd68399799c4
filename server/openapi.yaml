openapi: 3.0.3
info:
  title: Groundtrack API
  version: 1.0.0
  description: Read-only summaries of published reports. Times are UTC, in whole seconds.
paths:
  /feed:
    get:
      operationId: getFeed
      summary: The last 72 hours of events, newest first, with the fronts and straits.
      responses:
        '200':
          description: The feed.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Feed' }
        '304': { $ref: '#/components/responses/NotModified' }
        '503': { $ref: '#/components/responses/Error' }
  /days/index.json:
    get:
      operationId: getDayIndex
      summary: The UTC days that have events, oldest first.
      responses:
        '200':
          description: One entry per day.
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/DayIndexEntry' }
        '304': { $ref: '#/components/responses/NotModified' }
        '503': { $ref: '#/components/responses/Error' }
  /days/{fileKey}.json:
    get:
      operationId: getDay
      summary: The events of one UTC day, oldest first.
      parameters:
        - { name: fileKey, in: path, required: true, schema: { type: string } }
      responses:
        '200':
          description: The events. The body of a fileKey never changes.
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/ReportedEvent' }
        '304': { $ref: '#/components/responses/NotModified' }
        '307':
          description: fileKey is outdated, or is a bare date. Location holds the current one.
        '404': { $ref: '#/components/responses/Error' }
        '503': { $ref: '#/components/responses/Error' }
  /events/{id}.json:
    get:
      operationId: getEvent
      summary: One event.
      parameters:
        - { name: id, in: path, required: true, schema: { type: string } }
      responses:
        '200':
          description: The event, or the editor's record that replaced it, which has another id.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReportedEvent' }
        '304': { $ref: '#/components/responses/NotModified' }
        '404': { $ref: '#/components/responses/Error' }
        '410':
          description: The event was retracted.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Retraction' }
        '503': { $ref: '#/components/responses/Error' }
  /search/{year}.json:
    get:
      operationId: getSearchYear
      summary: The searchable fields of one year's events, oldest first.
      parameters:
        - { name: year, in: path, required: true, schema: { type: integer } }
      responses:
        '200':
          description: One entry per event.
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/SearchEntry' }
        '304': { $ref: '#/components/responses/NotModified' }
        '404': { $ref: '#/components/responses/Error' }
        '503': { $ref: '#/components/responses/Error' }
components:
  responses:
    NotModified:
      description: If-None-Match holds the current ETag.
    Error:
      description: The resource does not exist (404), or no snapshot is loaded yet (503).
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ApiError' }
  schemas:
    ApiError:
      type: object
      required: [error]
      properties:
        error: { type: string }
    Retraction:
      type: object
      required: [id, note]
      properties:
        id: { type: string }
        note: { type: string }
    FrontId:
      type: string
      enum: [ukraine, israel_iran, red_sea, sudan, myanmar, sahel, east_congo]
    EventKind:
      type: string
      enum: [missile, drone, artillery, airstrike, naval, ground, other]
    HardwareType:
      type: string
      enum: [launcher, ship, aircraft, airDefence]
    Trend:
      type: string
      enum: [rising, steady, easing]
    StraitStatus:
      type: string
      enum: [open, restricted, closed, unknown]
    Position:
      type: object
      nullable: true
      required: [lat, lon]
      properties:
        lat: { type: number, minimum: -90, maximum: 90 }
        lon: { type: number, minimum: -180, maximum: 180 }
        estimated:
          type: boolean
          description: True when the reports give no exact position. Absent means false.
        description:
          type: string
          description: What the position rests on.
    HardwareRef:
      type: object
      required: [type, label, lat, lon, estimated, side]
      properties:
        type: { $ref: '#/components/schemas/HardwareType' }
        label: { type: string }
        lat: { type: number, minimum: -90, maximum: 90 }
        lon: { type: number, minimum: -180, maximum: 180 }
        estimated: { type: boolean }
        side: { type: string, nullable: true }
    SourceRef:
      type: object
      required: [outlet, headline, url, publishedAt]
      properties:
        outlet: { type: string }
        headline: { type: string, description: Empty when unknown. }
        url: { type: string, pattern: '^https?://' }
        publishedAt: { type: string, format: date-time }
    Attribution:
      type: object
      description: The data set that the record came from.
      required: [name, url, license]
      properties:
        name: { type: string }
        url: { type: string, pattern: '^https?://' }
        license: { type: string }
    ReportedEvent:
      type: object
      required:
        - id
        - theater
        - occurredAt
        - reportedAt
        - title
        - summary
        - severity
        - kind
        - casualtiesText
        - launch
        - impact
        - interception
        - hardware
        - sources
        - updatedAt
      properties:
        id: { type: string, minLength: 1 }
        theater: { $ref: '#/components/schemas/FrontId' }
        occurredAt: { type: string, format: date-time }
        timePrecision:
          type: string
          enum: [minute, day]
          description: With day, only the UTC date of occurredAt was reported. Absent means minute.
        reportedAt: { type: string, format: date-time }
        title: { type: string, minLength: 1 }
        summary: { type: string }
        locationName: { type: string }
        severity: { type: integer, minimum: 1, maximum: 5 }
        kind: { $ref: '#/components/schemas/EventKind' }
        casualtiesText: { type: string, nullable: true }
        launch: { $ref: '#/components/schemas/Position' }
        interception: { $ref: '#/components/schemas/Position' }
        impact: { $ref: '#/components/schemas/Position' }
        hardware:
          type: array
          items: { $ref: '#/components/schemas/HardwareRef' }
        sources:
          type: array
          minItems: 1
          items: { $ref: '#/components/schemas/SourceRef' }
        attribution: { $ref: '#/components/schemas/Attribution' }
        correctionNote: { type: string }
        updatedAt: { type: string, format: date-time }
    Front:
      type: object
      required: [id, name, bbox, counts7d, trend]
      properties:
        id: { $ref: '#/components/schemas/FrontId' }
        name: { type: string }
        bbox:
          type: array
          description: West, south, east, north.
          items: { type: number }
          minItems: 4
          maxItems: 4
        counts7d:
          type: array
          description: Event counts of the last seven complete UTC days, oldest first.
          items: { type: integer, minimum: 0 }
          minItems: 7
          maxItems: 7
        trend: { $ref: '#/components/schemas/Trend' }
        staleSince:
          type: string
          format: date-time
          description: Present when a source of this front has had no event for 48 hours.
    Strait:
      type: object
      required: [id, name, status, changedAt, note]
      properties:
        id: { type: string }
        name: { type: string }
        status: { $ref: '#/components/schemas/StraitStatus' }
        changedAt: { type: string, format: date-time }
        note: { type: string }
        sources:
          type: array
          items: { $ref: '#/components/schemas/SourceRef' }
    Feed:
      type: object
      required: [events, fronts, straits]
      properties:
        events:
          type: array
          items: { $ref: '#/components/schemas/ReportedEvent' }
        fronts:
          type: array
          items: { $ref: '#/components/schemas/Front' }
        straits:
          type: array
          items: { $ref: '#/components/schemas/Strait' }
    DayIndexEntry:
      type: object
      required: [date, count, fileKey]
      properties:
        date: { type: string, format: date }
        count: { type: integer, minimum: 1 }
        fileKey: { type: string }
    SearchEntry:
      type: object
      required: [id, date, theater, kind, severity, title]
      properties:
        id: { type: string, minLength: 1 }
        date: { type: string, format: date }
        theater: { $ref: '#/components/schemas/FrontId' }
        kind: { $ref: '#/components/schemas/EventKind' }
        severity: { type: integer, minimum: 1, maximum: 5 }
        title: { type: string, minLength: 1 }
        locationName: { type: string }
        hardwareLabels:
          type: array
          items: { type: string }
