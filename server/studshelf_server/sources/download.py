"""HTTP downloads with a timeout, a size limit and bounded retries."""

from urllib.parse import urlsplit

import requests
from tenacity import Retrying, retry_if_exception, stop_after_attempt, wait_exponential

from studshelf_server.settings import MAX_UPLOAD_BYTES, Settings
from studshelf_server.sources.errors import SourceError

CHUNK_BYTES = 64 * 1024
TRANSIENT_STATUS_CODES = {408, 429, 500, 502, 503, 504}


def download_file(file_name: str, url: str, settings: Settings) -> bytes:
    retrying = Retrying(
        retry=retry_if_exception(is_transient_error),
        stop=stop_after_attempt(settings.download_attempts),
        wait=wait_exponential(multiplier=0.5, max=30),
        reraise=True,
    )
    try:
        return retrying(request_file, file_name, url, settings.download_timeout_seconds)
    except requests.RequestException as error:
        # The message names only the host, because a provider's URL can contain an API key.
        raise SourceError(
            f"Download of {file_name} from {urlsplit(url).hostname} failed: "
            f"{describe_error(error)}."
        ) from None


def request_file(file_name: str, url: str, timeout_seconds: float) -> bytes:
    content = bytearray()
    with requests.get(url, timeout=timeout_seconds, stream=True) as response:
        response.raise_for_status()
        for chunk in response.iter_content(CHUNK_BYTES):
            content += chunk
            if len(content) > MAX_UPLOAD_BYTES:
                raise SourceError(f"Download of {file_name} exceeds the limit of 50 MB.")
    return bytes(content)


def is_transient_error(error: BaseException) -> bool:
    if isinstance(error, requests.HTTPError) and error.response is not None:
        return error.response.status_code in TRANSIENT_STATUS_CODES
    return isinstance(error, requests.RequestException)


def describe_error(error: requests.RequestException) -> str:
    if isinstance(error, requests.HTTPError) and error.response is not None:
        return f"HTTP status {error.response.status_code}"
    if isinstance(error, requests.Timeout):
        return "timeout"
    if isinstance(error, requests.exceptions.ChunkedEncodingError):
        return "the response is truncated"
    return f"the request did not complete ({type(error).__name__})"
