"""The Pydantic base class and the validated field types for user input."""

from typing import Annotated

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, BaseModel, ConfigDict, StringConstraints
from pydantic.alias_generators import to_camel

INVALID_EMAIL_MESSAGE = "Enter an e-mail address such as name@farm.com."


class CamelModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
    )


def reject_nul(text: str) -> str:
    """PostgreSQL cannot store NUL. A length constraint already rejects lone surrogates."""
    if "\x00" in text:
        raise ValueError("Remove the invisible control character from this text.")
    return text


def reject_line_breaks(text: str) -> str:
    if "".join(text.splitlines()) != text:
        raise ValueError("Write this on one line.")
    return reject_nul(text)


def normalise_email(address: str) -> str:
    # In a mail header, "=?" starts an RFC 2047 word, which decodes to another address.
    if "=?" in address:
        raise ValueError(INVALID_EMAIL_MESSAGE)
    try:
        email = validate_email(address, check_deliverability=False, allow_smtputf8=False)
    except EmailNotValidError:
        raise ValueError(INVALID_EMAIL_MESSAGE) from None
    return email.normalized.lower()


def limit_length(min_length: int, max_length: int) -> StringConstraints:
    return StringConstraints(strip_whitespace=True, min_length=min_length, max_length=max_length)


SingleLine = AfterValidator(reject_line_breaks)
MultiLine = AfterValidator(reject_nul)

Email = Annotated[str, limit_length(3, 254), AfterValidator(normalise_email)]
Name = Annotated[str, limit_length(1, 80), SingleLine]
RegistrationCode = Annotated[str, limit_length(0, 40), SingleLine]
Reason = Annotated[str, limit_length(3, 300), MultiLine]
SearchText = Annotated[str, limit_length(0, 80), SingleLine]
CatalogueCode = Annotated[str, StringConstraints(max_length=20, pattern=r"^[A-Z0-9][A-Z0-9_-]*$")]
Slug = Annotated[str, StringConstraints(max_length=40, pattern=r"^[a-z0-9][a-z0-9_]*$")]
