import re
from uuid import uuid4

import pytest

from nitida.enums import Locale, ReportCategory
from nitida.localization import load_strings, negotiate_locale


def extract_placeholders(value):
    if isinstance(value, dict):
        return {key: extract_placeholders(item) for key, item in value.items()}
    return set(re.findall(r"{(\w+)}", value))


@pytest.mark.parametrize("locale", Locale)
def test_language_has_the_keys_and_placeholders_of_english(locale):
    expected_placeholders = extract_placeholders(load_strings(Locale.EN))

    assert extract_placeholders(load_strings(locale)) == expected_placeholders


def test_every_report_category_has_a_label():
    assert set(load_strings(Locale.EN)["report"]["categories"]) == set(ReportCategory)


@pytest.mark.parametrize(
    ("header", "expected_locale"),
    [("pt-PT,pt;q=0.9", "pt"), ("nl-BE, FR;q=0.8, en;q=0.5", "fr"), ("ja", "en"), ("", "en")],
)
def test_locale_is_negotiated(header, expected_locale):
    assert negotiate_locale(header) == expected_locale


def test_link_page_links_to_the_app_in_the_browsers_language(anonymous_phone):
    task_id = uuid4()

    page = anonymous_phone.get(f"/open/tasks/{task_id}", headers={"Accept-Language": "de"}).text

    assert f'<a href="nitida://tasks/{task_id}">In Nitida öffnen</a>' in page


def test_link_page_is_the_same_for_a_real_and_an_unknown_task(anonymous_phone, create_task):
    pages = {
        anonymous_phone.get(f"/open/tasks/{task_id}").text.replace(str(task_id), "")
        for task_id in (create_task().id, uuid4())
    }

    assert len(pages) == 1
