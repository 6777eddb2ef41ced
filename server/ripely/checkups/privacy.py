from fastapi import Response


async def forbid_caching(response: Response) -> None:
    """Keep a response that may hold health values out of the phone's HTTP disk cache."""
    response.headers["Cache-Control"] = "no-store"
