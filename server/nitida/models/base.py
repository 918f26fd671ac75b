from datetime import datetime
from enum import StrEnum
from typing import Annotated, Any
from uuid import UUID

from sqlalchemy import DateTime, Dialect, Double, Text, TypeDecorator, func
from sqlalchemy.orm import DeclarativeBase, mapped_column

PrimaryKey = Annotated[UUID, mapped_column(primary_key=True, server_default=func.gen_random_uuid())]
CreationTime = Annotated[datetime, mapped_column(server_default=func.now())]


class TextEnum(TypeDecorator[StrEnum]):
    """A `text` column read as an enumeration. Unlike an enum type, plain SQL needs no cast."""

    impl = Text
    cache_ok = True

    def __init__(self, enum_class: type[StrEnum]) -> None:
        super().__init__()
        self.enum_class = enum_class

    def process_result_value(self, value: Any, dialect: Dialect) -> StrEnum | None:
        return None if value is None else self.enum_class(value)


class Base(DeclarativeBase):
    type_annotation_map = {str: Text, float: Double, datetime: DateTime(timezone=True)}  # noqa: RUF012
