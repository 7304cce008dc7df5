class SourceError(Exception):
    """A source file is unavailable or unusable. The message is one line for the operator."""
