from pydantic import Field

from ripely.accounts.schemas import Email
from ripely.core.schemas import RequestModel, ResponseModel


class Invite(ResponseModel):
    code: str


class JoinRequest(RequestModel):
    code: str = Field(max_length=40, description="As typed: case, spaces and dashes are ignored.")


class InviteMailRequest(RequestModel):
    email: Email
