from contextlib import contextmanager

from sqlalchemy import event, update

from tests.support.bodies import build_entry, build_samples
from tests.support.responses import get_values, read_body
from zebulab.models.samples import Sample


@contextmanager
def record_statements(http):
    statements = []

    def record_statement(_connection, _cursor, statement, parameters, _context, is_executemany):
        statements.extend([statement] * (len(parameters) if is_executemany else 1))

    engines = [http.app.state.engine.sync_engine, http.app.state.read_engine.sync_engine]
    for engine in engines:
        event.listen(engine, "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        for engine in engines:
            event.remove(engine, "before_cursor_execute", record_statement)


def count_queries_by_request(client, lab, database, sample_count):
    """Take an order from submission to its report, and return each request's query count."""
    query_counts = {}

    def measure_request(name, send_request, *arguments, **options):
        with record_statements(client.http) as statements:
            body = read_body(send_request(*arguments, **options))
        query_counts[name] = len(statements)
        return body

    order = measure_request("submit", client.submit_order, samples=build_samples(sample_count))
    order = measure_request("look_up", lab.get, "/lab/lookup", code=order["code"])["order"]
    measure_request("receive", lab.receive_samples, order)
    measure_request("save_results", lab.save_results, order, *map(build_entry, order["samples"]))
    measure_request("finalise", lab.finalise_sample, order["samples"][0])
    database.execute(update(Sample).values(status="final"))
    measure_request("get_order", client.get, f"/orders/{order['id']}")
    measure_request("list_orders", client.get, "/orders")
    measure_request("publish", lab.publish_report, order)
    measure_request("get_report", client.get, f"/reports/{order['reportId']}")
    return query_counts


def test_count_queries_is_equal_for_2_and_200_samples(client, lab, database):
    expected_counts = count_queries_by_request(client, lab, database, 2)

    assert min(expected_counts.values()) > 0
    assert count_queries_by_request(client, lab, database, 200) == expected_counts


def count_bulk_queries(lab, orders, sample_count):
    samples = build_samples(sample_count, analysisCodes=["IAV-PCR"], sampleType="swab")
    order = orders.create_in_progress(samples=samples)
    url = f"/lab/orders/{order['id']}"
    analyte = {"analysisCode": "IAV-PCR", "analyteCode": "CT"}
    body = analyte | {"value": "Not detected", "sampleIds": get_values(order["samples"], "id")}

    with record_statements(lab.http) as statements:
        lab.get_json("/lab/worklist/analyses")
        lab.get_json(f"{url}/analytes")
        lab.get_json(f"{url}/analyte-sheet", **analyte)
        read_body(lab.post(f"{url}/fill-remaining", body))
        lab.get_order(order)
        outcome = read_body(lab.post(f"{url}/finalise"))
    assert len(outcome["changedSampleIds"]) == sample_count
    return len(statements)


def test_bulk_query_count_is_equal_for_2_and_200_samples(lab, orders):
    assert count_bulk_queries(lab, orders, 2) == count_bulk_queries(lab, orders, 200)
