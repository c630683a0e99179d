import re
from datetime import date
from io import BytesIO
from itertools import product

import pypdfium2
import pytest
import zxingcpp
from pypdf import PdfReader

from zebulab.adapters.pdf import tube_labels
from zebulab.adapters.pdf.shipment import build_shipment_pdf
from zebulab.schemas.catalogue import AnalysisName
from zebulab.schemas.orders import OrderDetail, OrderSample

ORDER_CODE = "ZL-2027-000123"
RENDER_SCALE = 200 / 72


def build_pdf(animal_refs, **overrides):
    fields = {
        "code": ORDER_CODE,
        "status": "pending",
        "business_name": "Millbrook Farms",
        "farm_name": "Millbrook Dairy",
        "created_by_name": "Marta Vidal",
        "dispatch_date": date(2027, 1, 11),
        "notes": "",
        "sample_count": len(animal_refs),
        "analyses": [AnalysisName(code="BVD-AB", name="BVD antibodies")],
    } | overrides
    samples = [
        OrderSample.model_construct(
            index=index,
            code=f"{fields['code']}-S{index}",
            animal_ref=animal_ref,
            species="cattle",
            sample_type="serum",
            analysis_codes=["BVD-AB"],
        )
        for index, animal_ref in enumerate(animal_refs, start=1)
    ]
    order = OrderDetail.model_construct(**fields, samples=samples)
    return build_shipment_pdf(order, lab_name="Zebu Lab", lab_address="4 Mill Lane\nYork")


def extract_page_texts(pdf):
    return [" ".join(page.extract_text().split()) for page in PdfReader(BytesIO(pdf)).pages]


def render_pages(pdf):
    document = pypdfium2.PdfDocument(pdf)
    return [page.render(scale=RENDER_SCALE, grayscale=True).to_pil() for page in document]


def decode_qr_codes(image):
    barcodes = zxingcpp.read_barcodes(image, formats=zxingcpp.BarcodeFormat.QRCode)
    return [barcode.text for barcode in barcodes]


def crop_labels(sheet):
    """Cut `sheet` at the manufacturer's dimensions, in millimetres."""
    pixels_per_mm = sheet.width / 210
    for row, column in product(range(10), range(4)):
        left, top = 9.7 + 48.3 * column, 21.5 + 25.4 * row
        yield sheet.crop([value * pixels_per_mm for value in (left, top, left + 45.7, top + 25.4)])


@pytest.mark.parametrize(("code", "sample_count"), [(ORDER_CODE, 200), ("ABCDEF-2027-999999", 120)])
def test_each_label_decodes_to_its_sample_code(code, sample_count):
    pages = render_pages(build_pdf(["UK 123456 700412"] * sample_count, code=code))

    sheets = pages[-sample_count // 40 :]
    decoded = [decode_qr_codes(label) for sheet in sheets for label in crop_labels(sheet)]

    assert decoded == [[f"{code}-S{index}"] for index in range(1, sample_count + 1)]


def test_each_slip_page_decodes_to_the_order_code():
    slip_pages = render_pages(build_pdf(["Cow"] * 80))[:-2]

    assert [decode_qr_codes(page) for page in slip_pages] == [[ORDER_CODE], [ORDER_CODE]]


def test_slip_prints_the_lab_address():
    assert "Zebu Lab 4 Mill Lane York" in extract_page_texts(build_pdf(["Cow"]))[0]


def test_slip_lists_every_sample_with_its_animal():
    text = " ".join(extract_page_texts(build_pdf([f"Cow {index}" for index in range(1, 201)])))

    rows = re.findall(r"-S(\d+) Cow (\d+) Cattle · Serum BVD antibodies", text)

    assert rows == [(str(index), str(index)) for index in range(1, 201)]


def test_slip_of_cancelled_order_has_a_warning():
    assert "Order cancelled" in extract_page_texts(build_pdf(["Cow"], status="cancelled"))[0]


@pytest.mark.parametrize("animal_ref", ["007", "Łąka <b>&amp;", "1234567890" * 6, "W" * 60])
def test_label_prints_the_whole_animal_id(animal_ref):
    label_text = extract_page_texts(build_pdf([animal_ref]))[-1]

    assert label_text.replace(" ", "") == f"S1{animal_ref}{ORDER_CODE}-S1".replace(" ", "")


def test_label_prints_an_animal_id_outside_the_font_as_code_points():
    assert extract_page_texts(build_pdf(["牛 12"]))[-1] == f"S1 [U+725B] 12 {ORDER_CODE}-S1"


@pytest.mark.parametrize("animal_ref", ["UK 123456 700412", "982 000123456789"])
def test_label_prints_an_official_id_on_one_line(animal_ref):
    assert len(tube_labels.build_animal_row(animal_ref).lines) == 1


def test_label_refers_to_the_slip_when_the_animal_id_overflows():
    label_text = extract_page_texts(build_pdf([" ".join(["W" * 8] * 7)]))[-1]

    assert label_text == f"S1 Animal ID: see packing slip {ORDER_CODE}-S1"
