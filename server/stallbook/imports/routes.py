from typing import Annotated, Any

from fastapi import APIRouter, Depends, Response, UploadFile
from fastapi.responses import StreamingResponse

from stallbook.dependencies import CallerDep
from stallbook.imports import service
from stallbook.imports.limits import MAX_FILE_BYTES
from stallbook.imports.schemas import ImportFileErrorResponse, ImportPreview, ImportTotals
from stallbook.schemas import ErrorResponse
from stallbook.spreadsheets.downloads import XLSX_RESPONSES, build_download_response
from stallbook.spreadsheets.languages import Language

router = APIRouter(prefix="/buyer-imports", tags=["imports"])

FILE_ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    422: {"model": ImportFileErrorResponse | ErrorResponse}
}


async def read_upload(file: UploadFile) -> bytes:
    """Read one byte beyond the limit, which is enough to detect a larger file."""
    return await file.read(MAX_FILE_BYTES + 1)


FileContentDep = Annotated[bytes, Depends(read_upload)]


@router.get("/template", response_class=StreamingResponse, responses=XLSX_RESPONSES)
async def get_import_template(
    caller: CallerDep, language: Language = Language.ZH
) -> StreamingResponse:
    return build_download_response(await service.get_import_template(caller, language))


@router.post("/preview", responses=FILE_ERROR_RESPONSES)
async def preview_import(caller: CallerDep, content: FileContentDep) -> ImportPreview:
    """Parse an .xlsx, .xls or .csv file of up to 5 MB and 10,000 rows, and store nothing."""
    return await service.preview_import(caller, content)


@router.post("", status_code=201, responses=FILE_ERROR_RESPONSES)
async def import_buyers(
    caller: CallerDep, content: FileContentDep, response: Response
) -> ImportTotals:
    """Add every new row, or none if a row has an error. The status is 200 if no row is new."""
    result = await service.import_buyers(caller, content)
    response.status_code = result.status_code
    return result.row
