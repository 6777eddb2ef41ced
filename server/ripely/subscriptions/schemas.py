from ripely.core.schemas import ResponseModel


class Entitlements(ResponseModel):
    """What a user may do now. A null limit is unlimited."""

    has_premium: bool
    scans_left: int | None
    scan_limit: int | None
    recipes_left: int | None
    recipe_limit: int | None
