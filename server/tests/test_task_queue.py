import pytest


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"max_queued_tasks": 1})


def test_match_beyond_the_limit_is_refused(client, upload_key, fake_recognizer):
    responses = []
    fake_recognizer.on_recognition = lambda: responses.append(client.match_fonts(upload_key))

    client.match_fonts(upload_key)

    [refusal] = responses
    assert (refusal.status_code, refusal.headers["Retry-After"]) == (503, "2")
    assert refusal.json() == {
        "code": "overloaded",
        "message": "1 tasks are waiting for a worker; the limit is 1",
    }


@pytest.mark.usefixtures("fake_recognizer")
def test_finished_match_frees_its_slot(client, upload_key):
    client.match_fonts(upload_key)

    assert client.match_fonts(upload_key).status_code == 200
