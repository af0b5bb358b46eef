from sync.tests.payloads import (
    build_bill,
    build_consultancy,
    build_cycle,
    build_farmer,
    build_payment,
    build_prescription_line,
    build_template,
    build_visit,
    create_id,
)


def create_record_of_each_entity(admin_phone, owner_phone, shared_phone):
    """Return {entity: record}: a farmer of `owner_phone` with a history, and the clinic's data."""
    variant = admin_phone.create_variant()
    line = build_prescription_line(variant["id"], doseBasis="1L", mixGroup=1, dayNumber=-3)
    instruction = {
        "id": create_id(),
        "text": "Water",
        "scheduledDate": "2025-03-06",
        "dayNumber": 2,
    }
    schedule = {"lines": [line], "instructions": [instruction]}
    water_volumes = [{"method": "spray", "litresPerAcre": "400"}]

    farmer = owner_phone.create("farmer", build_farmer(areaAcres="2.5"))
    farmer_id = farmer["id"]
    cycle = owner_phone.create("seasonCycle", build_cycle(farmer_id))
    owner_phone.create("consultancy", build_consultancy(farmer_id, cycleId=cycle["id"]))
    owner_phone.create("visit", build_visit(farmer_id, waterVolumes=water_volumes, **schedule))
    bill = owner_phone.create("bill", build_bill(farmer_id))
    owner_phone.create("payment", build_payment(bill["id"]))
    owner_phone.share(farmer, shared_phone)
    admin_phone.create("scheduleTemplate", build_template(**schedule))

    records = {change["entity"]: change["record"] for change in owner_phone.pull()}
    return {**records, "member": owner_phone.records["member", owner_phone.member_id]}
