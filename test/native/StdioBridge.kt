package app.trunkline.switchtransport

import java.net.URLDecoder
import java.net.URLEncoder
import java.util.Base64
import kotlin.system.exitProcess

private const val HEADER_PREFIX = "header."

/** Takes the role of SwitchTransportModule on a plain JVM: one form-encoded call or result per line. */
fun main() {
  val client = SwitchHttpsClient()
  generateSequence(::readlnOrNull).forEach { line -> dispatchCall(client, decodeFields(line)) }
  exitProcess(0)
}

private fun dispatchCall(client: SwitchHttpsClient, fields: Map<String, String>) {
  val requestId = fields.getValue("requestId").toInt()
  val printFailure = { failure: TransportException ->
    printResult(requestId, mapOf("code" to failure.kind, "message" to failure.message.orEmpty()))
  }
  when (fields.getValue("function")) {
    "sendRequest" ->
      client.sendRequest(requestId, parseRequest(fields), printFailure) { response ->
        val headers = response.headers.mapKeys { HEADER_PREFIX + it.key }
        printResult(requestId, headers + mapOf("status" to "${response.status}", "body" to response.body))
      }
    "fetchCertificate" -> {
      val timeoutMs = fields.getValue("timeoutMs").toLong()
      client.fetchCertificate(requestId, fields.getValue("url"), timeoutMs, printFailure) { leafDer ->
        printResult(requestId, mapOf("body" to Base64.getEncoder().encodeToString(leafDer)))
      }
    }
    "cancelRequest" -> client.cancelRequest(requestId)
  }
}

private fun parseRequest(fields: Map<String, String>) =
  SwitchRequest(
    url = fields.getValue("url"),
    method = fields.getValue("method"),
    headers = fields.filterKeys { it.startsWith(HEADER_PREFIX) }.mapKeys { it.key.removePrefix(HEADER_PREFIX) },
    body = fields["body"],
    trustPolicy = parseTrustPolicy(fields.getValue("trustMode"), fields["fingerprint"]),
    timeoutMs = fields.getValue("timeoutMs").toLong(),
    canReuseConnection = fields.getValue("canReuseConnection").toBooleanStrict()
  )

private fun decodeFields(line: String): Map<String, String> =
  line.split("&").associate { it.substringBefore("=") to URLDecoder.decode(it.substringAfter("="), "UTF-8") }

private fun printResult(requestId: Int, fields: Map<String, String>) {
  val encodedFields = fields.entries.joinToString("&") { "${it.key}=${URLEncoder.encode(it.value, "UTF-8")}" }
  println("requestId=$requestId&$encodedFields")
}
