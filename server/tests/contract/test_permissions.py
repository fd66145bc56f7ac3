import pytest
from django.urls import URLResolver, get_resolver, resolve

from members.models import Member
from tests.api_client import create_client, find_operation, load_strict_schema
from tests.contract.league import League
from tests.contract.routes import ADMIN, JSON_ROUTES, MEMBER, PUBLIC, ROUTES

# A role that is absent gets the route's success status.
ERROR_STATUSES_BY_ACCESS = {
    PUBLIC: {},
    MEMBER: {"anonymous": 401, "deactivated_member": 401, "deactivated_admin": 401},
    ADMIN: {"anonymous": 401, "deactivated_member": 401, "deactivated_admin": 401, "member": 403},
}
MEMBER_FIELDS_BY_ROLE = {
    "member": {"is_admin": False, "status": "active"},
    "admin": {"is_admin": True, "status": "active"},
    "deactivated_member": {"is_admin": False, "status": "inactive"},
    "deactivated_admin": {"is_admin": True, "status": "inactive"},
}


def list_url_operations(patterns, prefix=""):
    """Yields the (method, URL pattern) of every handler in `patterns`."""
    for pattern in patterns:
        route = prefix + str(pattern.pattern)
        if isinstance(pattern, URLResolver):
            yield from list_url_operations(pattern.url_patterns, route)
            continue
        view_class = pattern.callback.view_class
        for method in set(view_class.http_method_names) - {"options"}:
            if hasattr(view_class, method):
                yield method.upper(), route


@pytest.mark.parametrize("route", ROUTES, ids=str)
def test_route_admits_only_its_roles(member, route):
    league = League(member)
    statuses_by_role = {}
    for role, fields in MEMBER_FIELDS_BY_ROLE.items():
        Member.objects.filter(id=member.id).update(**fields)
        statuses_by_role[role] = league.send_example(route).status_code
    league.client = create_client()
    statuses_by_role["anonymous"] = league.send_example(route).status_code

    expected = dict.fromkeys(statuses_by_role, route.success_status)
    assert statuses_by_role == expected | ERROR_STATUSES_BY_ACCESS[route.access]


def test_table_lists_every_route_of_urlconf(league):
    listed_operations = {
        (route.method, resolve(league.substitute_variables(route.path)).route) for route in ROUTES
    }

    assert listed_operations == set(list_url_operations(get_resolver().url_patterns))


def test_table_bodies_have_every_documented_field(league):
    for route in JSON_ROUTES:
        operation = find_operation(route.method, league.substitute_variables(route.path))
        reference = operation["requestBody"]["content"]["application/json"]["schema"]["$ref"]
        schema = load_strict_schema()["components"]["schemas"][reference.rpartition("/")[2]]

        assert route.body.keys() == schema["properties"].keys(), route
