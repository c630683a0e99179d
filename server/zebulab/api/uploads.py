"""Multipart uploads by lab staff.

FastAPI reads a File() parameter before it runs any dependency, authentication included. An
upload route takes `upload: UploadDep` instead, and is declared with
`max_body_size=MAX_UPLOAD_BYTES, openapi_extra=UPLOAD_OPENAPI`.
"""

from typing import Annotated

from fastapi import Depends, Request
from fastapi.exceptions import RequestValidationError
from pydantic import ValidationError
from starlette.datastructures import UploadFile

from zebulab.api.dependencies import LabDep, SessionDep
from zebulab.errors import InvalidFieldsError
from zebulab.schemas.files import FileUpload

MAX_UPLOAD_BYTES = 20 * 1024 * 1024
UPLOAD_OPENAPI = {
    "requestBody": {
        "required": True,
        "content": {
            "multipart/form-data": {
                "schema": {
                    "type": "object",
                    "required": ["file"],
                    "properties": {
                        "file": {"type": "string", "format": "binary"},
                        "fileName": {
                            "type": "string",
                            "description": "Replaces the file name of the `file` part.",
                        },
                    },
                }
            }
        },
    }
}


async def read_upload(request: Request, _actor: LabDep, session: SessionDep) -> FileUpload:
    # Returns the connection that authentication used to the pool while the body arrives.
    await session.rollback()
    async with request.form(max_files=1, max_fields=1) as form:
        file = form.get("file")
        if not isinstance(file, UploadFile):
            raise InvalidFieldsError({"file": "Choose a file."})
        fields = {"fileName": form.get("fileName", file.filename), "content": await file.read()}
    try:
        return FileUpload.model_validate(fields)
    except ValidationError as error:
        errors = [{**item, "loc": ("body", *item["loc"])} for item in error.errors()]
        raise RequestValidationError(errors) from error


UploadDep = Annotated[FileUpload, Depends(read_upload)]
