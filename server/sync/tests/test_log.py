from sync.tests.payloads import build_farmer, build_payment, build_template, build_visit
from sync.tests.phone import build_edit_op, format_minutes_ago


def test_losing_payload_is_logged_with_its_author_and_the_winner(phone, admin_phone, farmer):
    winner = admin_phone.edit("farmer", farmer, {"village": "Later"})["record"]
    op = build_edit_op("farmer", farmer, {"village": "Earlier"}, updatedAt=format_minutes_ago(5))
    phone.push(op)

    [entry] = admin_phone.read_log()

    assert entry == {
        "id": entry["id"],
        "kind": "losing_version",
        "entity": "farmer",
        "entityId": farmer["id"],
        "op": "upsert",
        "opId": op["id"],
        "farmerId": farmer["id"],
        "memberId": phone.member_id,
        "memberName": phone.member.name,
        "editedAt": op["updatedAt"],
        "loggedAt": entry["loggedAt"],
        "losingVersion": {"village": "Earlier"},
        "winningRecord": winner,
        "error": None,
    }


def test_replaced_version_is_logged_under_its_own_author(phone, admin_phone, farmer):
    op = build_edit_op("farmer", farmer, {"village": "Earlier"}, updatedAt=format_minutes_ago(5))
    phone.push(op)
    admin_phone.edit("farmer", farmer, {"village": "Later"})

    [entry] = phone.read_log()

    assert (entry["memberId"], entry["opId"]) == (phone.member_id, op["id"])


def test_rejected_payment_is_logged_for_the_admin(phone, admin_phone, farmer, bill):
    phone.try_create("payment", build_payment(bill["id"], "1000.01"))

    [entry] = admin_phone.read_log()

    assert (entry["kind"], entry["error"]["code"]) == ("rejected", "payment_exceeds_balance")
    assert (entry["farmerId"], entry["losingVersion"]["amount"]) == (farmer["id"], "1000.01")


def test_rejected_farmer_is_not_logged(phone, admin_phone):
    phone.try_create("farmer", build_farmer(name=""))

    assert admin_phone.read_log() == []


def test_removed_payment_is_logged_with_who_removed_it(phone, admin_phone, bill):
    payment = phone.create("payment", build_payment(bill["id"]))
    admin_phone.delete("payment", payment)

    [entry] = phone.read_log()

    assert (entry["kind"], entry["memberId"]) == ("removed_payment", admin_phone.member_id)
    assert entry["losingVersion"] == payment


def test_unshared_author_reads_their_payload_but_not_the_record(
    phone, colleague_phone, farmer, visit
):
    phone.delete("farmerShare", phone.share(farmer, colleague_phone))
    colleague_phone.edit("visit", visit, {"observations": "Offline work"})

    [entry] = colleague_phone.read_log()

    assert entry["losingVersion"] == {"observations": "Offline work"}
    assert (entry["winningRecord"], entry["farmerId"]) == (None, None)


def test_entry_hides_a_winner_that_moved_to_an_unshared_farmer(phone, admin_phone, visit):
    hidden_farmer = admin_phone.create("farmer", build_farmer())
    phone.edit("visit", visit, {"observations": "Earlier"}, updatedAt=format_minutes_ago(5))
    admin_phone.edit("visit", visit, build_visit(hidden_farmer["id"]))

    assert phone.read_log()[0]["winningRecord"] is None


def test_conflict_on_a_private_template_is_hidden_from_the_admin(phone, admin_phone):
    template = phone.create("scheduleTemplate", build_template(ownerId=phone.member_id))
    phone.edit(
        "scheduleTemplate", template, {"name": "Old"}, baseOpId=None, updatedAt="2020-01-01T00:00Z"
    )

    assert (len(phone.read_log()), len(admin_phone.read_log())) == (1, 0)


def test_log_is_paged_newest_first(phone, bill):
    for amount in ["2001.00", "2002.00", "2003.00"]:
        phone.try_create("payment", build_payment(bill["id"], amount))

    first_page = phone.client.get("/sync/log", {"limit": 2}).json()
    last_page = phone.client.get("/sync/log", {"limit": 2, "cursor": first_page["cursor"]}).json()

    entries = first_page["entries"] + last_page["entries"]
    amounts = [entry["losingVersion"]["amount"] for entry in entries]
    assert amounts == ["2003.00", "2002.00", "2001.00"]
    assert (first_page["hasMore"], last_page["hasMore"]) == (True, False)
