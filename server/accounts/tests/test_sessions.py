from accounts.tests.factories import PASSWORD


def test_login_returns_the_member(anonymous_client, consultant):
    response = anonymous_client.post(
        "/auth/login", {"email": consultant.email, "password": PASSWORD}
    )
    assert response.json()["member"]["id"] == str(consultant.id)
