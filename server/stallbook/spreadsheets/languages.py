"""The languages in which the server writes spreadsheets."""

from dataclasses import dataclass
from enum import StrEnum


class Language(StrEnum):
    ZH = "zh"
    EN = "en"


@dataclass(frozen=True)
class Label:
    zh: str
    en: str

    def get_text(self, language: Language) -> str:
        return self.zh if language is Language.ZH else self.en
