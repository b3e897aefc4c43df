"""The accounts that belong to both demo businesses."""

from stallbook.ledger.enums import Role
from stallbook.schemas import ApiModel


class Login(ApiModel):
    role: Role
    contact: str


OWNER_LOGIN = Login(role=Role.OWNER, contact="owner@example.com")
CLERK_LOGIN = Login(role=Role.CLERK, contact="clerk@example.com")
TEST_LOGINS = [OWNER_LOGIN, CLERK_LOGIN]
