"""Calls every GET route of the OpenAPI document with every known argument."""

from itertools import product

from sqlalchemy import Uuid, select

from tests.support.responses import read_pdf_text
from zebulab.models.accounts import User
from zebulab.models.base import Base
from zebulab.models.notifications import OutboxMessage
from zebulab.models.samples import Sample

PAGINATION_PARAMETERS = ("cursor", "limit")


def list_object_ids(database):
    """Return the ID of every row and animal that a route could name."""
    animal_ids = select(Sample.animal_id).where(Sample.animal_id.is_not(None)).distinct()
    return [str(animal_id) for (animal_id,) in database.fetch_rows(animal_ids)] + [
        str(object_id)
        for table in Base.metadata.sorted_tables
        if table not in (User.__table__, OutboxMessage.__table__)
        and "id" in table.c
        and isinstance(table.c.id.type, Uuid)
        for (object_id,) in database.fetch_rows(select(table.c.id))
    ]


class Crawler:
    """`texts` are the arguments for string parameters, such as a code or a search term."""

    def __init__(self, reader, database, texts):
        self.reader = reader
        self.document = reader.http.app.openapi()
        self.object_ids = list_object_ids(database)
        self.texts = texts

    def list_candidates(self, schema):
        if "$ref" in schema:
            schema = self.document["components"]["schemas"][schema["$ref"].split("/")[-1]]
        if "anyOf" in schema:
            return [value for option in schema["anyOf"] for value in self.list_candidates(option)]
        if schema.get("format") == "uuid":
            return self.object_ids
        if schema["type"] == "array":
            return self.list_candidates(schema["items"])
        defaults = {"string": self.texts, "integer": [1], "boolean": [True, False], "null": []}
        return schema.get("enum") or defaults[schema["type"]]

    def generate_arguments(self, operation):
        """Yield each combination of required arguments, alone and with each optional one."""
        required, optional = [], [{}]
        for parameter in operation.get("parameters", []):
            name = parameter["name"]
            if name not in PAGINATION_PARAMETERS:
                choices = [{name: value} for value in self.list_candidates(parameter["schema"])]
                if parameter.get("required"):
                    required.append(choices)
                else:
                    optional.extend(choices)
        for combination in product(*required, optional):
            yield {name: value for choice in combination for name, value in choice.items()}

    def generate_responses(self, path, operation):
        for arguments in self.generate_arguments(operation):
            query = {name: value for name, value in arguments.items() if f"{{{name}}}" not in path}
            response = self.reader.get(path.format(**arguments), **query)
            yield response
            if response.status_code == 403 and response.json()["code"] == "role_not_allowed":
                return

    def fetch_bodies(self):
        """Return the set of response bodies, as text, of each GET path."""
        return {
            path: set(map(read_text, self.generate_responses(path, operations["get"])))
            for path, operations in self.document["paths"].items()
            if "get" in operations
        }


def read_text(response):
    is_pdf = response.headers.get("Content-Type") == "application/pdf"
    return read_pdf_text(response) if is_pdf else response.text
