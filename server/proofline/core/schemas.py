"""The base class and field types of the API's request and response models."""

from typing import Annotated

from pydantic import BaseModel, ConfigDict, StringConstraints
from pydantic.alias_generators import to_camel

from proofline.core.limits import MAX_LINE_CHARACTERS, MAX_NAME_CHARACTERS, MAX_PASTED_CHARACTERS


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        str_strip_whitespace=True,
        hide_input_in_errors=True,
    )


class ErrorResponse(ApiModel):
    code: str
    message: str


Id = Annotated[str, StringConstraints(pattern=r"^[0-9a-f-]{36}$")]
IdempotencyKey = Annotated[str, StringConstraints(min_length=8, max_length=64)]
Name = Annotated[str, StringConstraints(min_length=1, max_length=MAX_NAME_CHARACTERS)]
OptionalName = Annotated[str, StringConstraints(max_length=MAX_NAME_CHARACTERS)]
LineText = Annotated[str, StringConstraints(min_length=1, max_length=MAX_LINE_CHARACTERS)]
PastedText = Annotated[str, StringConstraints(min_length=1, max_length=MAX_PASTED_CHARACTERS)]
PartialDate = Annotated[str, StringConstraints(pattern=r"^[0-9]{4}(-(0[1-9]|1[0-2]))?$")]
