import socket

import pytest
from werkzeug import Response

from studshelf_server.sources import download
from studshelf_server.sources.errors import SourceError


def download_details(settings):
    return download.download_file("set_details.csv", settings.set_details_url, settings)


def test_transient_failure_is_retried(settings, sources):
    settings.download_attempts = 2
    sources.queued_responses["set_details.csv"] = [Response(status=503)]

    assert download_details(settings) == sources.files["set_details.csv"]


@pytest.mark.parametrize(("status", "expected_request_count"), [(503, 2), (404, 1)])
def test_retries_are_bounded(settings, sources, status, expected_request_count):
    settings.download_attempts = 2
    sources.queued_responses["set_details.csv"] = [Response(status=status)] * 5

    with pytest.raises(SourceError, match=f"HTTP status {status}"):
        download_details(settings)

    assert sources.request_counts["set_details.csv"] == expected_request_count


def test_unresponsive_server_times_out(settings):
    settings.download_timeout_seconds = 0.05
    with socket.create_server(("127.0.0.1", 0)) as listener:
        settings.set_details_url = f"http://127.0.0.1:{listener.getsockname()[1]}/"

        with pytest.raises(SourceError, match="timeout"):
            download_details(settings)


def test_body_shorter_than_content_length_is_refused(settings, sources):
    response = Response(b"Number,EAN\n")
    response.content_length = 500
    sources.queued_responses["set_details.csv"] = [response]

    with pytest.raises(SourceError, match="truncated"):
        download_details(settings)


def test_oversized_body_is_refused(settings, monkeypatch):
    monkeypatch.setattr(download, "MAX_UPLOAD_BYTES", 10)

    with pytest.raises(SourceError, match="exceeds the limit"):
        download_details(settings)


def test_error_omits_the_key_in_the_url(settings, httpserver):
    settings.set_details_url = httpserver.url_for("/absent.csv?key=secret")

    with pytest.raises(SourceError) as error_info:
        download_details(settings)

    assert "secret" not in str(error_info.value)
