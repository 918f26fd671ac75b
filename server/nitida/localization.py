"""The wording and templates of the e-mails and the link page, in six languages."""

import tomllib
from functools import cache
from importlib.resources import files
from typing import Any

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from nitida.enums import Locale


@cache
def load_strings(locale: Locale) -> dict[str, Any]:
    """Return the tables of `locales/LOCALE.toml`. Values are `str.format` patterns."""
    path = files("nitida").joinpath("locales", f"{locale}.toml")
    return tomllib.loads(path.read_text(encoding="utf-8"))


@cache
def get_template_environment() -> Environment:
    return Environment(
        loader=PackageLoader("nitida"),
        autoescape=select_autoescape(),
        undefined=StrictUndefined,
        trim_blocks=True,
        lstrip_blocks=True,
    )


def render_template(template_name: str, locale: Locale, **context: object) -> str:
    template = get_template_environment().get_template(template_name)
    return template.render(locale=locale, strings=load_strings(locale), **context)


def negotiate_locale(accept_language: str) -> Locale:
    """Return the first supported language of the header. Browsers list them by preference."""
    for language_range in accept_language.lower().split(","):
        language = language_range.partition(";")[0].partition("-")[0].strip()
        if language in set(Locale):
            return Locale(language)
    return Locale.EN
