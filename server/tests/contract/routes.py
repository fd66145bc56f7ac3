"""Every route, with who may call it and a request that succeeds.

A `$name` in a path or body stands for that entry of `League.variables`.
"""

from dataclasses import dataclass, field

PUBLIC, MEMBER, ADMIN = "public", "member", "admin"


@dataclass(frozen=True)
class Route:
    method: str
    path: str
    access: str
    success_status: int = 200
    body: dict | None = None
    query: dict = field(default_factory=dict)

    def __str__(self):
        return f"{self.method} {self.path}"


PROFILE = {
    "name": "Maya Ortiz",
    "company": "Front Range Realty",
    "title": "Broker",
    "industry": "real_estate",
    "bio": "Sells homes.",
    "isPhoneShared": True,
    "notifyPairings": True,
    "notifyRsvp": True,
    "notifyReferrals": True,
}
NEW_MEMBER = {
    "phone": "+13035550177",
    "name": "Tobi Okafor",
    "industry": "legal",
    "smsGatewayDomain": "sms.example.com",
}
MEMBER_CHANGES = {**NEW_MEMBER, "status": "inactive", "isAdmin": True}
ROSTER = {"rosterText": "phone,name\n3035550177,Tobi Okafor", "dryRun": False}
REFERRAL = {
    "receiverId": "$partner",
    "contactDescription": "Dentist buying her office",
    "note": "Call on Monday.",
    "estValueUsd": 5000,
    "referredOn": "2027-05-01",
}
ROUND = {
    "courseName": "Willow Creek",
    "courseAddress": "1 Fairway Drive",
    "teeTime": "2027-06-10T22:30:00Z",
    "format": "other",
    "formatNote": "Skins",
    "rsvpDeadline": "2027-06-08T22:30:00Z",
    "notes": "Carts included.",
}
PAIRINGS = {
    "pairingsVersion": 1,
    "groups": [{"memberIds": ["$partner"], "startTime": "2027-05-14T16:10:00Z"}],
}

PHOTO_UPLOAD = Route("POST", "/me/photo", MEMBER)
ROSTER_IMPORT = Route("POST", "/admin/members/import", ADMIN, body=ROSTER)

ROUTES = [
    Route("GET", "/health", PUBLIC),
    Route("GET", "/photos/$photo_name", PUBLIC),
    Route("POST", "/auth/code", PUBLIC, 204, {"phone": "$partner_phone"}),
    Route("POST", "/auth/verify", PUBLIC, body={"phone": "$partner_phone", "code": "$code"}),
    Route("POST", "/auth/sign-out", MEMBER, 204),
    Route("GET", "/league", MEMBER),
    Route("GET", "/me", MEMBER),
    Route("PATCH", "/me", MEMBER, body=PROFILE),
    PHOTO_UPLOAD,
    Route("DELETE", "/me/photo", MEMBER),
    Route("PUT", "/me/device", MEMBER, 204, {"deviceToken": "installation-1"}),
    Route("DELETE", "/me/device", MEMBER, 204),
    Route("GET", "/members", MEMBER),
    Route("GET", "/board", MEMBER, query={"metric": "rounds", "period": "all"}),
    Route("GET", "/rounds", MEMBER),
    Route("GET", "/rounds/past", MEMBER),
    Route("GET", "/rounds/$round", MEMBER),
    Route("PUT", "/rounds/$round/rsvp", MEMBER, body={"response": "out"}),
    Route("POST", "/rounds/$round/talking-points", MEMBER, body={"regenerate": False}),
    Route("GET", "/referrals", MEMBER, query={"direction": "given"}),
    Route("POST", "/referrals", MEMBER, 201, {**REFERRAL, "id": "$unused_id"}),
    Route("PATCH", "/referrals/$given_referral", MEMBER, body=REFERRAL),
    Route("DELETE", "/referrals/$given_referral", MEMBER, 204),
    Route("POST", "/referrals/$received_referral/confirm", MEMBER),
    Route("POST", "/referrals/$received_referral/decline", MEMBER),
    Route("GET", "/admin/members", ADMIN),
    Route("POST", "/admin/members", ADMIN, 201, NEW_MEMBER),
    Route("PATCH", "/admin/members/$partner", ADMIN, body=MEMBER_CHANGES),
    ROSTER_IMPORT,
    Route("POST", "/admin/rounds", ADMIN, 201, ROUND),
    Route("POST", "/admin/rounds/series", ADMIN, 201, {**ROUND, "weekCount": 2}),
    Route("PATCH", "/admin/rounds/$round", ADMIN, body=ROUND),
    Route("POST", "/admin/rounds/$round/cancel", ADMIN),
    Route("GET", "/admin/rounds/$round/rsvps", ADMIN),
    Route("PUT", "/admin/rounds/$round/rsvps/$partner", ADMIN, body={"response": "out"}),
    Route("POST", "/admin/rounds/$round/pairings/suggest", ADMIN, body={"seed": 1}),
    Route("GET", "/admin/rounds/$round/pairings/history", ADMIN),
    Route("PUT", "/admin/rounds/$round/pairings", ADMIN, body=PAIRINGS),
    Route("GET", "/admin/rounds/$past_round/attendance", ADMIN),
    Route(
        "PUT", "/admin/rounds/$past_round/attendance", ADMIN, body={"playedMemberIds": ["$partner"]}
    ),
]

JSON_ROUTES = [route for route in ROUTES if route.body is not None]
