"""Calls every GET route of the OpenAPI document with every known argument."""

from itertools import product

from sqlalchemy import Uuid, select

from tests.support.responses import read_pdf_text
from zebulab.models.accounts import User
from zebulab.models.base import Base
from zebulab.models.businesses import Business, Farm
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
        self.filter_ids = {
            name: [str(object_id) for (object_id,) in database.fetch_rows(select(model.id))]
            for name, model in (("businessId", Business), ("farmId", Farm))
        }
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

    def list_choices(self, parameter):
        name = parameter["name"]
        values = self.filter_ids.get(name) or self.list_candidates(parameter["schema"])
        return [{name: value} for value in values]

    def send_request(self, path, choices):
        arguments = {name: value for choice in choices for name, value in choice.items()}
        query = {name: value for name, value in arguments.items() if f"{{{name}}}" not in path}
        return self.reader.get(path.format(**arguments), **query)

    def generate_responses(self, path, operation):
        """Send each combination of required arguments, alone and with each optional one."""
        required, optional = [], []
        for parameter in operation.get("parameters", []):
            if parameter.get("required"):
                required.append(self.list_choices(parameter))
            elif parameter["name"] not in PAGINATION_PARAMETERS:
                optional.extend(self.list_choices(parameter))
        for combination in product(*required):
            response = self.send_request(path, combination)
            yield response
            if response.status_code == 403 and response.json()["code"] == "role_not_allowed":
                return
            if response.status_code != 404:
                yield from (self.send_request(path, [*combination, item]) for item in optional)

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
