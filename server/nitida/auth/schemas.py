from typing import Annotated

from pydantic import AfterValidator, StringConstraints

from nitida.schemas import ApiModel
from nitida.workers.schemas import Worker


def remove_whitespace(value: str) -> str:
    return "".join(value.split())


EmailAddress = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, to_lower=True, min_length=1, max_length=254, pattern=r"^[^\x00]*$"
    ),
]
SignInCode = Annotated[str, StringConstraints(max_length=64), AfterValidator(remove_whitespace)]


class CodeRequest(ApiModel):
    email: EmailAddress


class VerifyRequest(ApiModel):
    email: EmailAddress
    code: SignInCode


class Session(ApiModel):
    token: str
    worker: Worker


class RefreshedToken(ApiModel):
    token: str
