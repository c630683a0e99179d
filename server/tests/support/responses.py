from io import BytesIO

from pypdf import PdfReader


def read_body(response):
    """Assert a 2xx status and return the JSON body, or None when the body is empty."""
    assert response.is_success, f"status {response.status_code}: {response.text}"
    return response.json() if response.content else None


def read_error(response):
    """Return (status_code, error code)."""
    return response.status_code, response.json().get("code")


def read_invalid_paths(response):
    """Assert status 422 and return the paths of the invalid fields."""
    assert response.status_code == 422, f"status {response.status_code}: {response.text}"
    return [field["path"] for field in response.json()["fields"]]


def read_pdf_text(response):
    assert response.headers["Content-Type"] == "application/pdf", response.text
    pages = PdfReader(BytesIO(response.content)).pages
    return " ".join(word for page in pages for word in page.extract_text().split())


def get_values(items, key):
    return [item[key] for item in items]
