from io import BytesIO

from reportlab.pdfgen.canvas import Canvas


def build_pdf(text="Outside findings"):
    output = BytesIO()
    canvas = Canvas(output, invariant=True)
    canvas.drawString(72, 720, text)
    canvas.save()
    return output.getvalue()


def attach_file(api_client, order, content=None, file_name="Findings.pdf"):
    return api_client.request(
        "POST",
        f"/lab/orders/{order['id']}/attachments",
        data={"fileName": file_name},
        files={"file": ("upload", build_pdf() if content is None else content)},
    )
