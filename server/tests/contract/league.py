"""A small league in which every request of the route table succeeds."""

import json
from datetime import timedelta
from string import Template
from urllib.parse import urlencode
from uuid import UUID

from django.core.files.uploadedfile import SimpleUploadedFile
from django.db import connection, transaction
from django.test.client import BOUNDARY, MULTIPART_CONTENT, encode_multipart
from django.utils import timezone

from accounts.sign_in import store_code
from members.services import set_photo
from tests.api_client import create_client
from tests.contract.routes import PHOTO_UPLOAD
from tests.members.factories import MemberFactory
from tests.members.images import create_jpeg
from tests.referrals.factories import ReferralFactory
from tests.rounds.factories import RoundFactory, create_group

SIGN_IN_CODE = "048213"


def build_photo_body(content):
    return encode_multipart(BOUNDARY, {"photo": SimpleUploadedFile("photo.jpg", content)})


class League:
    """`caller` shares two rounds and two referrals with a partner."""

    def __init__(self, caller):
        partner = set_photo(
            member=MemberFactory(company="Summit Lending"),
            upload=SimpleUploadedFile("photo.jpg", create_jpeg()),
        )
        store_code(partner, SIGN_IN_CODE)
        upcoming_round = RoundFactory()
        past_round = RoundFactory(tee_time=timezone.now() - timedelta(days=3))
        for round in (upcoming_round, past_round):
            create_group(round, [caller, partner])

        self.client = create_client(caller)
        self.ids = {
            "caller": caller.id,
            "partner": partner.id,
            "inactive_member": upcoming_round.created_by_id,
            "round": upcoming_round.id,
            "past_round": past_round.id,
            "cancelled_round": RoundFactory(status="cancelled").id,
            "given_referral": ReferralFactory(giver=caller, receiver=partner).id,
            "received_referral": ReferralFactory(giver=partner, receiver=caller).id,
            "unused_id": UUID(int=1),
        }
        self.variables = {
            **self.ids,
            "partner_phone": partner.phone,
            "photo_name": partner.photo.name,
            "code": SIGN_IN_CODE,
        }

    def substitute_variables(self, text):
        return Template(text).safe_substitute(self.variables)

    def send_raw(self, route, content, content_type="application/json", query_string=None):
        """Sends one request, and rolls its writes back. The client checks the reply's schema."""
        with transaction.atomic():
            response = self.client.generic(
                route.method,
                self.substitute_variables(route.path),
                content,
                content_type,
                QUERY_STRING=urlencode(route.query) if query_string is None else query_string,
            )
            # Foreign keys are otherwise checked at commit, which a test never reaches.
            connection.check_constraints()
            transaction.set_rollback(True)
        return response

    def send_json(self, route, body):
        return self.send_raw(route, self.substitute_variables(json.dumps(body)))

    def send_example(self, route, query_string=None):
        if route == PHOTO_UPLOAD:
            content, content_type = build_photo_body(create_jpeg()), MULTIPART_CONTENT
        else:
            content = self.substitute_variables(json.dumps(route.body)) if route.body else ""
            content_type = "application/json"
        return self.send_raw(route, content, content_type, query_string)
