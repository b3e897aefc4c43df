from uuid import UUID


class NullPushGateway:
    """The production gateway. Stallbook has no push vendor, so it sends nothing."""

    async def register(self, user_id: UUID, token: str) -> None:
        pass

    async def notify(self, user_id: UUID, message: str) -> None:
        pass
