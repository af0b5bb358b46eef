"""Valid payloads with only the specification's fields. Keyword arguments add or replace fields."""

from io import BytesIO
from uuid import uuid4

from PIL import Image


def create_id():
    return str(uuid4())


def build_farmer(**fields):
    return {"name": "Ganesh Pawar", "phone": "9876543210", "village": "Sangola", **fields}


def build_cycle(farmer_id, **fields):
    defaults = {"label": "Ambe bahar", "defoliationDate": "2025-01-10", "status": "planned"}
    return {"farmerId": farmer_id, **defaults, **fields}


def build_consultancy(farmer_id, **fields):
    defaults = {"startDate": "2025-01-10", "endDate": "2025-07-10", "fee": "12000.00"}
    return {"farmerId": farmer_id, **defaults, **fields}


def build_prescription_line(variant_id, **fields):
    defaults = {"dose": "2.5", "unit": "ml", "method": "spray", "scheduledDate": "2025-03-05"}
    return {"id": create_id(), "variantId": variant_id, **defaults, **fields}


def build_visit(farmer_id, **fields):
    defaults = {"scheduledAt": "2025-03-01T04:30:00.000Z", "status": "done", "lines": []}
    return {"farmerId": farmer_id, **defaults, **fields}


def build_template(**fields):
    return {"name": "Flowering", "crop": "Pomegranate", **fields}


def build_bill_line(qty="1", rate="1000.00"):
    return {"id": create_id(), "description": "Consultation", "qty": qty, "rate": rate}


def build_bill(farmer_id, rate="1000.00", **fields):
    dates = {"issueDate": "2025-03-01", "dueDate": "2025-03-15"}
    return {"farmerId": farmer_id, "lines": [build_bill_line(rate=rate)], **dates, **fields}


def build_payment(bill_id, amount="500.00", **fields):
    return {"billId": bill_id, "amount": amount, "paidOn": "2025-03-02", "method": "cash", **fields}


def build_image(size=(40, 30), image_format="JPEG", mode="RGB", color="green", **options):
    buffer = BytesIO()
    Image.new(mode, size, color).save(buffer, image_format, **options)
    return buffer.getvalue()
