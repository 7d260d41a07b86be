from tests.support.factories import UserFactory


def run_command(app, *arguments):
    return app.test_cli_runner().invoke(args=["admins", *arguments])


def test_add_ignores_letter_case(app):
    user = UserFactory(email="ada@example.com")

    run_command(app, "add", "Ada@Example.com")

    assert user.is_platform_admin


def test_list_includes_address_that_never_signed_in(app):
    UserFactory()
    run_command(app, "add", "new@example.com")

    assert run_command(app, "list").stdout == "new@example.com\n"


def test_add_refuses_invalid_address(app):
    assert "'ada' is not an email address" in run_command(app, "add", "ada").stderr


def test_remove_revokes_role(app):
    user = UserFactory(is_platform_admin=True)

    run_command(app, "remove", user.email)

    assert not user.is_platform_admin


def test_remove_fails_for_user_without_role(app):
    assert run_command(app, "remove", UserFactory().email).exit_code == 1
