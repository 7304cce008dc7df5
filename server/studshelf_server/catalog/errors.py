"""Expected failures of catalog operations. Each message is one line for the operator."""


class CatalogError(Exception):
    pass


class BuildFailedError(CatalogError):
    pass


class BuildInProgressError(CatalogError):
    def __init__(self, message: str = "A catalog build is running. Try again later.") -> None:
        super().__init__(message)


class QueueUnavailableError(CatalogError):
    def __init__(self) -> None:
        super().__init__("The build was not queued, because Redis (REDIS_URL) is unreachable.")
