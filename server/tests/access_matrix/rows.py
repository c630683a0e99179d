"""The vocabulary of the access matrix.

Each module in areas/ declares `ROWS`. It may also define `extend_scenario(scenario)`, which
creates the objects that its rows need and adds their IDs to `scenario.ids`.
"""

from importlib import import_module
from pathlib import Path

ANONYMOUS = ("anonymous",)
OWNER = ("owner",)
OTHER_CLIENT = ("other_client",)
UNSHARED_VET = ("unshared_vet",)
SHARED_VET = ("shared_vet",)
REVOKED_VET = ("revoked_vet",)
LAB = ("lab",)

CLIENTS = OWNER + OTHER_CLIENT
LINKED_VETS = UNSHARED_VET + SHARED_VET
VETS = LINKED_VETS + REVOKED_VET
OUTSIDERS = OTHER_CLIENT + REVOKED_VET
CUSTOMERS = CLIENTS + VETS
SIGNED_IN = CUSTOMERS + LAB
EVERYONE = ANONYMOUS + SIGNED_IN

LAB_ONLY = {LAB: 200}
OWNER_ONLY = {OWNER: 200, OTHER_CLIENT: 404}
OWNER_ONLY_NO_CONTENT = {OWNER: 204, OTHER_CLIENT: 404}
ORDER_READERS = {OWNER + LINKED_VETS + LAB: 200, OUTSIDERS: 404}
RESULT_READERS = {OWNER + SHARED_VET + LAB: 200, OUTSIDERS + UNSHARED_VET: 404}


class Row:
    """One request, and the status code that each caller must get.

    route: method and path as in the OpenAPI document, such as "GET /orders/{id}".
    statuses: status code by group of callers. The defaults are 401 for ANONYMOUS, otherwise 403.
    json, params, files, content: request options, each a value or a function of the scenario.
    Any other keyword is a path parameter, and its value is a key of `scenario.ids`.
    """

    OPTION_NAMES = ("json", "params", "files", "content")

    def __init__(self, route, statuses, **arguments):
        self.route = route
        self.method, self.path = route.split()
        self.expected_statuses = dict.fromkeys(SIGNED_IN, 403) | {"anonymous": 401}
        for caller_names, status_code in statuses.items():
            self.expected_statuses |= dict.fromkeys(caller_names, status_code)
        self.options = {key: arguments.pop(key) for key in self.OPTION_NAMES if key in arguments}
        self.id_keys = arguments

    def send_request(self, scenario, caller):
        path = self.path.format(**{name: scenario.ids[key] for name, key in self.id_keys.items()})
        options = {
            name: value(scenario) if callable(value) else value
            for name, value in self.options.items()
        }
        return caller.request(self.method, path, **options)


def import_areas():
    paths = sorted((Path(__file__).parent / "areas").glob("*.py"))
    return [import_module(f"tests.access_matrix.areas.{path.stem}") for path in paths]
