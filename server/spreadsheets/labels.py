"""The words that the server writes into files and records, in English, Marathi and Hindi."""

from farmers.models import Language

LABELS: dict[str, tuple[str, str, str]] = {
    # Sheets
    "farmers": ("Farmers", "शेतकरी", "किसान"),
    "catalog": ("Catalog", "कॅटलॉग", "कैटलॉग"),
    "visits": ("Visits", "भेटी", "विज़िट"),
    "bills": ("Bills", "बिले", "बिल"),
    "payments": ("Payments", "भरणा", "भुगतान"),
    # Import fields
    "name": ("Name", "नाव", "नाम"),
    "phone": ("Phone", "फोन", "फ़ोन"),
    "village": ("Village", "गाव", "गाँव"),
    "plotName": ("Plot", "प्लॉट", "प्लॉट"),
    "crop": ("Crop", "पीक", "फ़सल"),
    "areaAcres": ("Area (acres)", "क्षेत्र (एकर)", "क्षेत्र (एकड़)"),
    "treeCount": ("Trees", "झाडे", "पौधे"),
    "notes": ("Notes", "टिपा", "नोट"),
    "consultantEmail": ("Consultant email", "सल्लागार ईमेल", "सलाहकार ईमेल"),
    "language": ("Language", "भाषा", "भाषा"),
    "defoliationDate": ("Defoliation date", "पानगळ तारीख", "पतझड़ तारीख"),
    "pruningDate": ("Pruning date", "छाटणी तारीख", "छंटाई तारीख"),
    "openingBalance": ("Opening balance", "मागील बाकी", "पिछला बकाया"),
    "balanceDate": ("Balance date", "बाकी तारीख", "बकाया तारीख"),
    "productType": ("Type", "प्रकार", "प्रकार"),
    "product": ("Product", "उत्पादन", "उत्पाद"),
    "subProduct": ("Sub-product", "उप-उत्पादन", "उप-उत्पाद"),
    "variant": ("Variant", "व्हेरियंट", "वेरिएंट"),
    "packSize": ("Pack size", "पॅक", "पैक"),
    "price": ("Price", "किंमत", "कीमत"),
    # Export columns
    "farmer": ("Farmer", "शेतकरी", "किसान"),
    "status": ("Status", "स्थिती", "स्थिति"),
    "date": ("Date", "तारीख", "तारीख"),
    "time": ("Time", "वेळ", "समय"),
    "consultant": ("Consultant", "सल्लागार", "सलाहकार"),
    "visitType": ("Type", "प्रकार", "प्रकार"),
    "observations": ("Observations", "निरीक्षणे", "निरीक्षण"),
    "schedule": ("Schedule", "वेळापत्रक", "समय-सारणी"),
    "billNumber": ("Bill no.", "बिल क्र.", "बिल सं."),
    "dueDate": ("Due date", "देय तारीख", "देय तारीख"),
    "lines": ("Items", "तपशील", "विवरण"),
    "subtotal": ("Subtotal", "बेरीज", "उप-योग"),
    "discount": ("Discount", "सूट", "छूट"),
    "total": ("Total", "एकूण", "कुल"),
    "paidAmount": ("Paid", "भरले", "चुकाया"),
    "balance": ("Balance due", "बाकी रक्कम", "बकाया राशि"),
    "amount": ("Amount", "रक्कम", "राशि"),
    "method": ("Method", "पद्धत", "तरीका"),
    "reference": ("Reference", "संदर्भ", "संदर्भ"),
    "recordedBy": ("Recorded by", "नोंद करणारे", "दर्ज करने वाले"),
    # Values
    "season": ("Season", "हंगाम", "सीज़न"),
    "en": ("English", "इंग्रजी", "अंग्रेज़ी"),
    "mr": ("Marathi", "मराठी", "मराठी"),
    "hi": ("Hindi", "हिंदी", "हिन्दी"),
    "active": ("Active", "सक्रिय", "सक्रिय"),
    "archived": ("Archived", "संग्रहित", "संग्रहित"),
    "planned": ("Planned", "नियोजित", "नियोजित"),
    "done": ("Done", "पूर्ण", "पूरी"),
    "cancelled": ("Cancelled", "रद्द", "रद्द"),
    "field": ("Field visit", "बागेला भेट", "खेत विज़िट"),
    "call": ("Phone call", "फोन कॉल", "फ़ोन कॉल"),
    "unpaid": ("Unpaid", "न भरलेले", "बकाया"),
    "partial": ("Partially paid", "अंशतः भरलेले", "आंशिक भुगतान"),
    "paid": ("Paid", "भरलेले", "चुकता"),
    "cash": ("Cash", "रोख", "नकद"),
    "UPI": ("UPI", "UPI", "UPI"),
    "bank": ("Bank", "बँक", "बैंक"),
    "cheque": ("Cheque", "धनादेश", "चेक"),
    "spray": ("Spray", "फवारणी", "छिड़काव"),
    "drench": ("Drench", "आळवणी", "ड्रेंचिंग"),
    "drip": ("Drip", "ठिबक", "ड्रिप"),
    "soil": ("Soil", "जमिनीतून", "मिट्टी में"),
    "other": ("Other", "इतर", "अन्य"),
}

LANGUAGE_INDEXES: dict[str, int] = {Language.ENGLISH: 0, Language.MARATHI: 1, Language.HINDI: 2}


def get_label(key: str, language: str) -> str:
    return LABELS[key][LANGUAGE_INDEXES[language]]
