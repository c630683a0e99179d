"""Report schemas for tests that need no database."""

from datetime import UTC, date, datetime
from uuid import uuid4

from zebulab.schemas.reports import ReportDetail
from zebulab.schemas.samples import ResultDetail, SampleDetail

ORDER_CODE = "ZL-2027-000123"
TIMESTAMP = datetime(2027, 1, 8, 23, 30, tzinfo=UTC)


def build_result(**overrides):
    defaults = {
        "analysis_code": "KIDNEY",
        "analyte_code": "CREA",
        "analyte_name": "Creatinine",
        "result_type": "numeric",
        "value": "212",
        "numeric_value": 212,
        "unit": "µmol/L",
        "ref_low": 44,
        "ref_high": 159,
        "reference_text": "44–159",
        "flag": "high",
        "not_tested_reason": None,
        "entered_at": TIMESTAMP,
    }
    return ResultDetail(**defaults | overrides)


def build_sample(index=1, **overrides):
    defaults = {
        "id": uuid4(),
        "index": index,
        "code": f"{ORDER_CODE}-S{index}",
        "species": "dog",
        "animal_ref": "Bruno",
        "animal_id": None,
        "sample_type": "serum",
        "analysis_codes": ["KIDNEY"],
        "status": "final",
        "received_at": TIMESTAMP,
        "not_tested_reason": None,
        "results": [build_result()],
    }
    return SampleDetail(**defaults | overrides)


def build_report(**overrides):
    defaults = {
        "id": uuid4(),
        "order_id": uuid4(),
        "order_code": ORDER_CODE,
        "business_id": uuid4(),
        "business_name": "Millbrook Farms Ltd",
        "business_tax_id": "GB 123 4567 89",
        "farm_id": uuid4(),
        "farm_name": "Millbrook Kennels",
        "farm_reg_code": "12/345/6789",
        "analyses": [
            {"code": "KIDNEY", "name": "Kidney profile"},
            {"code": "CBC", "name": "Complete blood count"},
        ],
        "headline": {
            "species": "dog",
            "animal_ref": "Bruno",
            "sample_count": 1,
            "finding": {"label": "1 out of range", "severity": "abnormal"},
        },
        "revision_number": 1,
        "status": "published",
        "ordered_by_name": "Marta Vidal",
        "ordered_at": TIMESTAMP,
        "dispatch_date": date(2027, 1, 7),
        "published_at": TIMESTAMP,
        "published_by_name": "Priya Nair",
        "amendment_reason": None,
        "attachments": [],
        "comments": "",
        "herd_summaries": [],
        "samples": [build_sample()],
    }
    return ReportDetail(**defaults | overrides)
