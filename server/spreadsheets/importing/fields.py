"""The fields of each kind of import. Their rules are those of the records' own serializers."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import cached_property
from typing import Any

from rest_framework import serializers

from billing.serializers import BillLineSerializer, BillSerializer
from catalog.serializers import (
    ProductSerializer,
    ProductTypeSerializer,
    SubProductSerializer,
    VariantSerializer,
)
from farmers.serializers import FarmerSerializer, SeasonCycleSerializer
from spreadsheets.importing import cells
from spreadsheets.labels import LABELS
from spreadsheets.reading.headings import HeadingIndex, normalize_heading


@dataclass(frozen=True)
class ImportField:
    parse: Callable[[str], object]
    rule: "serializers.Field[Any, Any, Any, Any] | None"
    # Comma-separated headings that are recognised besides the field's name and its labels.
    aliases: str


@dataclass(frozen=True)
class ImportSchema:
    kind: str
    required_field: str
    fields: dict[str, ImportField]

    @cached_property
    def heading_index(self) -> HeadingIndex:
        return {
            normalize_heading(heading): name
            for name, field in self.fields.items()
            for heading in (name, *LABELS[name], *field.aliases.split(","))
        }


FARMER_RULES = FarmerSerializer().fields
SEASON_DATE_RULE = SeasonCycleSerializer().fields["defoliationDate"]
VARIANT_RULES = VariantSerializer().fields

FARMER_SCHEMA = ImportSchema(
    kind="farmers",
    required_field="name",
    fields={
        "name": ImportField(
            cells.parse_name,
            FARMER_RULES["name"],
            "farmer, farmer name, farmer's name, name of farmer, full name, customer, party name,"
            "customer name, शेतकरी, शेतकरी नाव, शेतकऱ्याचे नाव, शेतकर्याचे नाव, पूर्ण नाव, नांव,"
            "किसान, किसान का नाम",
        ),
        "phone": ImportField(
            cells.parse_phone,
            FARMER_RULES["phone"],
            "phone no, phone number, mobile, mobile no, mobile number, mob, mob no, contact,"
            "contact no, contact number, whatsapp, whatsapp no, मोबाईल, मोबाइल, मोबाईल नंबर,"
            "मोबाइल नंबर, मोबाईल नं, मोबाईल क्रमांक, मोबाईल क्र, मो नं, फोन नंबर, फोन नं, संपर्क",
        ),
        "village": ImportField(
            cells.parse_name,
            FARMER_RULES["village"],
            "village name, town, place, गावाचे नाव, गांव, ग्राम",
        ),
        "plotName": ImportField(cells.parse_name, FARMER_RULES["plotName"], "प्लॉटचे नाव"),
        "crop": ImportField(
            cells.parse_name, FARMER_RULES["crop"], "crop name, crops, पिक, पिकाचे नाव"
        ),
        "areaAcres": ImportField(
            cells.parse_area,
            FARMER_RULES["areaAcres"],
            "area, acre, acres, area in acres, orchard area, क्षेत्र, क्षेत्रफळ, क्षेत्रफल, एकर,एकड़, रकबा",
        ),
        "treeCount": ImportField(
            cells.parse_count,
            FARMER_RULES["treeCount"],
            "no of trees, number of trees, plants, no of plants, झाडांची संख्या, झाडे संख्या,"
            "पौधों की संख्या, पेड़",
        ),
        "notes": ImportField(
            cells.parse_notes,
            FARMER_RULES["notes"],
            "note, remark, remarks, comment, comments, टीप, टिप, शेरा, नोंद, नोंदी, टिप्पणी",
        ),
        "consultantEmail": ImportField(
            cells.parse_email,
            None,
            "consultant, consultant's email, advisor, advisor email, सल्लागार, सल्लागाराचा ईमेल,"
            "सलाहकार, सलाहकार का ईमेल",
        ),
        "language": ImportField(cells.parse_language, FARMER_RULES["language"], "lang"),
        "defoliationDate": ImportField(
            cells.parse_date,
            SEASON_DATE_RULE,
            "defoliation, date of defoliation, पानगळ, पानगळ दिनांक, पानगळीची तारीख, पतझड़,"
            "पतझड़ की तारीख",
        ),
        "pruningDate": ImportField(
            cells.parse_date,
            SEASON_DATE_RULE,
            "pruning, date of pruning, छाटणी, छाटणी दिनांक, छाटणीची तारीख, छंटाई, छंटाई की तारीख",
        ),
        "openingBalance": ImportField(
            cells.parse_amount,
            BillLineSerializer().fields["rate"],
            "balance, op bal, opening bal, old balance, previous balance, balance due, due, dues,"
            "old dues, amount due, due amount, pending, pending amount, outstanding,"
            "outstanding amount, बाकी, बाकी रक्कम, जुनी बाकी, थकबाकी, येणे बाकी, उधारी,"
            "सुरुवातीची बाकी, आरंभीची शिल्लक, बकाया, बकाया राशि, पुराना बकाया",
        ),
        "balanceDate": ImportField(
            cells.parse_date,
            BillSerializer().fields["issueDate"],
            "opening balance date, opening date, balance as on, balance as of, as on, as of,"
            "due since, dues date, बाकी दिनांक, बाकीची तारीख, मागील बाकी तारीख, थकबाकी तारीख,"
            "बकाया की तारीख",
        ),
    },
)

CATALOG_SCHEMA = ImportSchema(
    kind="catalog",
    required_field="product",
    fields={
        "productType": ImportField(
            cells.parse_name,
            ProductTypeSerializer().fields["name"],
            "category, group, उत्पादन प्रकार, गट, श्रेणी",
        ),
        "product": ImportField(
            cells.parse_name,
            ProductSerializer().fields["name"],
            "product name, name, item, item name, उत्पादनाचे नाव, औषध, औषधाचे नाव, नाव,"
            "उत्पाद का नाम, दवा, नाम",
        ),
        "subProduct": ImportField(
            cells.parse_name,
            SubProductSerializer().fields["name"],
            "sub-product name, formulation, फॉर्म्युलेशन",
        ),
        "variant": ImportField(
            cells.parse_name,
            VARIANT_RULES["label"],
            "label, variant label, variant name, brand, brand name, trade name, ब्रँड, ब्रांड",
        ),
        "packSize": ImportField(
            cells.parse_name,
            VARIANT_RULES["packSize"],
            "pack, packing, size, पॅकिंग, पॅक आकार, पैकिंग",
        ),
        "price": ImportField(
            cells.parse_amount, VARIANT_RULES["price"], "rate, mrp, दर, भाव, मूल्य, दाम"
        ),
    },
)
