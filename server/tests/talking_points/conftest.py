from threading import Thread

import pytest

from tests.members.factories import MemberFactory
from tests.rounds.factories import RoundFactory, create_group
from tests.talking_points.model_server import ModelServer


@pytest.fixture
def partner(db):
    return MemberFactory(name="Daniel Cho", company="Summit Lending", industry="banking")


@pytest.fixture
def group(member, partner):
    return create_group(RoundFactory(), [member, partner])


@pytest.fixture
def url(group):
    return f"/rounds/{group.round_id}/talking-points"


@pytest.fixture
def model_server(settings):
    """Points the production generator at a ModelServer."""
    with ModelServer() as server:
        settings.TALKING_POINTS_GENERATOR = (
            "talking_points.chat_completions.ChatCompletionsGenerator"
        )
        settings.LLM_BASE_URL = f"http://127.0.0.1:{server.server_port}/v1/"
        settings.LLM_MODEL = "test-model"
        settings.LLM_API_KEY = ""
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield server
        server.stopped.set()
        server.shutdown()
