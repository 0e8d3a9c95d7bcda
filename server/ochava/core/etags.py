from fastapi import Request


def matches_etag(request: Request, etag: str) -> bool:
    """Whether If-None-Match lists `etag`, also in the weak form that a compressing proxy sends."""
    return etag in request.headers.get("if-none-match", "")
