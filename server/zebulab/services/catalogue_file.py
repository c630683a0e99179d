"""Loads a whole catalogue from the JSON format of docs/catalogue.md."""

import json
from collections import Counter
from collections.abc import Mapping
from typing import Any

from pydantic import BaseModel, ValidationError
from sqlalchemy.ext.asyncio import AsyncSession

from zebulab.domain.analyte_validation import find_violations
from zebulab.errors import InvalidFieldsError
from zebulab.schemas.catalogue import AnalysisDefinition
from zebulab.services.catalogue import save_analysis


class InvalidCatalogueFileError(ValueError):
    """The message has one line for each error."""


class CatalogueFile(BaseModel, extra="forbid"):
    note: str = ""
    analyses: list[dict[str, Any]]


async def load_catalogue(session: AsyncSession, *, content: bytes) -> int:
    """Create or replace the analyses of `content`, and return their count."""
    definitions = parse_catalogue(content)
    for definition in definitions:
        try:
            await save_analysis(session, definition=definition)
        except InvalidFieldsError as error:
            raise InvalidCatalogueFileError(f"{definition.code}: {error}") from None
    return len(definitions)


def parse_catalogue(content: bytes) -> list[AnalysisDefinition]:
    """Return the definitions, or raise InvalidCatalogueFileError for all invalid analyses."""
    definitions: list[AnalysisDefinition] = []
    errors: list[str] = []
    for index, analysis in enumerate(parse_document(content).analyses):
        try:
            definition = AnalysisDefinition.model_validate(analysis, extra="forbid")
        except ValidationError as error:
            violations = describe_validation_error(error)
        else:
            violations = find_violations(definition.analytes)
            if any(item.code == definition.code for item in definitions):
                violations["code"] = "Another analysis in this file has the same code."
            definitions.append(definition)
        errors += [
            f"{describe_location(analysis, index, path)}: {message}"
            for path, message in violations.items()
        ]
    if errors:
        raise InvalidCatalogueFileError("\n".join(errors))
    return definitions


def parse_document(content: bytes) -> CatalogueFile:
    try:
        return CatalogueFile.model_validate(json.loads(content, object_pairs_hook=build_object))
    except ValidationError as error:
        details = [f"{path}: {text}" for path, text in describe_validation_error(error).items()]
        raise InvalidCatalogueFileError(
            "\n".join(['Expected an object of the form {"analyses": [...]}.', *details])
        ) from None
    except (json.JSONDecodeError, UnicodeDecodeError) as error:
        raise InvalidCatalogueFileError(f"The file is not valid UTF-8 JSON: {error}") from None


def build_object(pairs: list[tuple[str, Any]]) -> dict[str, Any]:
    """Reject a repeated key, of which json.loads would keep only the last value."""
    for key, count in Counter(key for key, _ in pairs).items():
        if count > 1:
            raise InvalidCatalogueFileError(f'Repeated key "{key}" in {dict(pairs)!s:.120}')
    return dict(pairs)


def describe_validation_error(error: ValidationError) -> dict[str, str]:
    return {
        ".".join(map(str, item["loc"])) or "document": (
            "Unknown key." if item["type"] == "extra_forbidden" else item["msg"]
        )
        for item in error.errors()
    }


def describe_location(analysis: Mapping[str, Any], index: int, path: str) -> str:
    """Return a location such as "Analysis CBC, analyte RBC, referenceRanges.0.low"."""
    location = f"Analysis {get_identifier(analysis, index)}"
    match path.split("."):
        case ["analytes", analyte_index, *field_path]:
            analyte = analysis["analytes"][int(analyte_index)]
            identifier = get_identifier(analyte, int(analyte_index))
            return f"{location}, analyte {identifier}, {'.'.join(field_path)}"
        case _:
            return f"{location}, {path}"


def get_identifier(item: object, index: int) -> str:
    """Return the code of an unvalidated JSON value, else its one-based number."""
    code = item.get("code") if isinstance(item, dict) else None
    return str(code or f"number {index + 1}")
