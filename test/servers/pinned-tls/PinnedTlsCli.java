import expo.modules.pinnedtls.core.PinnedTls;
import expo.modules.pinnedtls.core.ServerCertificate;
import java.io.IOException;
import java.net.URLDecoder;
import java.security.GeneralSecurityException;
import java.util.HashMap;
import java.util.Map;
import java.util.Scanner;

/** Reads one call a line from standard input, and prints "ok" and the result, or "error" and the exception. */
public final class PinnedTlsCli {
  public static void main(String[] arguments) {
    PinnedTls pinnedTls = new PinnedTls(Integer.parseInt(arguments[0]));
    Scanner input = new Scanner(System.in);
    while (input.hasNextLine()) {
      try {
        System.out.println("ok " + invokeFunction(pinnedTls, new Scanner(input.nextLine())));
      } catch (IOException | GeneralSecurityException | IllegalArgumentException exception) {
        System.out.println("error " + exception);
      }
    }
  }

  private static String invokeFunction(PinnedTls pinnedTls, Scanner call) throws IOException, GeneralSecurityException {
    String functionName = call.next();
    switch (functionName) {
      case "probeCertificate":
        ServerCertificate certificate = pinnedTls.probeCertificate(call.next(), call.nextInt());
        return certificate.fingerprint + " " + certificate.isTrustedBySystem;
      case "startProxy":
        return String.valueOf(pinnedTls.startProxy(call.next(), call.nextInt(), call.next()));
      case "startStreamProxy":
        return String.valueOf(
            pinnedTls.startStreamProxy(
                call.next(), call.nextInt(), call.nextBoolean(), readNullable(call), call.next(), readHeaders(call)));
      case "stopProxy":
        pinnedTls.stopProxy(call.nextInt());
        return "";
      default:
        throw new IllegalArgumentException("Unknown functionName: " + functionName);
    }
  }

  private static String readNullable(Scanner call) {
    String value = call.next();
    return value.equals("null") ? null : value;
  }

  /** Reads the remaining parameters, each a URL-encoded name=value pair. */
  private static Map<String, String> readHeaders(Scanner call) throws IOException {
    Map<String, String> headers = new HashMap<>();
    while (call.hasNext()) {
      String[] pair = call.next().split("=", 2);
      headers.put(URLDecoder.decode(pair[0], "UTF-8"), URLDecoder.decode(pair[1], "UTF-8"));
    }
    return headers;
  }
}
